import { anyOf } from './patterns';

const DIGITS = '〇一二三四五六七八九';
const NUMERAL = `[${DIGITS}十]{1,4}`;

// Numerals elsewhere are words (一日保育, 一時保育, 十五夜) and stay as printed.
const DATE_OR_TIME = new RegExp(
  anyOf`
    (?:(?:${NUMERAL}|元)年 ?)?${NUMERAL}月 ?${NUMERAL}日
    ${NUMERAL}日(?= ?\([日月火水木金土]|まで)
    (?<=午[前後] ?)${NUMERAL}時(?:${NUMERAL}分)?
    ${NUMERAL}時(?:${NUMERAL}分|(?=半|から|より|集合|~))
    ${NUMERAL}月(?=の|号|$)
  `,
  'g',
);
const NUMERALS = new RegExp(NUMERAL, 'g');
export const KANJI_NUMERAL_HINT = new RegExp(`[${DIGITS}十][月日時]`);

function parseNumeral(numeral) {
  if (!numeral.includes('十')) return [...numeral].map((digit) => DIGITS.indexOf(digit)).join('');
  const [tens, ones] = numeral.split('十');
  return (tens ? DIGITS.indexOf(tens) : 1) * 10 + (ones ? DIGITS.indexOf(ones) : 0);
}

/** Rewrites the kanji numerals of dates and times as digits. */
export const KANJI_NUMERAL_RULES = [
  [DATE_OR_TIME, (match) => match.replace(NUMERALS, parseNumeral)],
];
