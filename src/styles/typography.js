const JAPANESE_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

const FONT_FAMILIES = {
  japanese: { regular: 'MPLUSRounded1c_400Regular', bold: 'MPLUSRounded1c_700Bold' },
  latin: { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold' },
};

const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 30, weight: 'bold' },
  headline: { fontSize: 17, lineHeight: 24, weight: 'bold' },
  button: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  strong: { fontSize: 15, lineHeight: 22, weight: 'bold' },
  label: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'bold' },
  input: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 24, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 20, weight: 'regular' },
};

export function hasJapanese(text) {
  return JAPANESE_CHARACTER.test(text);
}

/** Nunito has no Japanese glyphs, so any text that contains one is set in M PLUS Rounded 1c. */
export function getTextStyle(variant, isJapanese) {
  const { weight, ...metrics } = TEXT_VARIANTS[variant];
  return { ...metrics, fontFamily: FONT_FAMILIES[isJapanese ? 'japanese' : 'latin'][weight] };
}
