import { SPACED_LABELS } from '../vocabulary/ja/labels';
import { MISREADINGS } from '../vocabulary/ja/misreadings';
import { KANJI_NUMERAL_HINT, KANJI_NUMERAL_RULES } from './kanjiNumerals';
import { compilePattern, containsJapanese, JAPANESE, KANJI } from './patterns';

const WEEKDAY = '[日月火水木金土]';

// NFKC would reduce these characters to plain digits or letters, so they are rewritten first.
const MARKER_RULES = [
  [/[①-⑳❶-❿➀-➉⑴-⒇](?=\s?[^\s)）、・])/g, ' •'],
  [/[㊊-㊐]/g, '($&)'],
];

const CHARACTER_RULES = [
  [/[\u200B-\u200F\u2060\uFEFF\uFE0F\u00AD]|\*\*/g, ''],
  [/[〜∼⁓]/g, '~'],
  [/[‐‑−]/g, '-'],
  [/[‒—―]/g, '–'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/⁄/g, '/'],
  // Symbol fonts put their bullets in the private use area, which also holds this module's placeholders.
  [/[\uE000-\uF8FF]/g, '•'],
  [/ ?[|│] ?/g, '\t'],
  [/(?<=\S) ?\[([^[\]]{1,20})\]$/g, '($1)'],
  [/ {2,}/g, ' '],
];

const SPACED_OUT_WORD = compilePattern('g')`
  (?<![${JAPANESE}]|\d ?(?=${WEEKDAY} (?![時程付])))
  [${JAPANESE}](?: [${JAPANESE}])+(?![${JAPANESE}])`;
const WEEKDAY_HEADER = new RegExp(`^${WEEKDAY}(?: ${WEEKDAY})+$`);

const removeSpaces = (text) => text.replace(/ /g, '');

const SPACE_RULES = [
  [SPACED_OUT_WORD, (word) => (WEEKDAY_HEADER.test(word) ? word : removeSpaces(word))],
  [new RegExp(SPACED_LABELS.map((label) => [...label].join(' ?')).join('|'), 'g'), removeSpaces],
  // No word starts with these characters.
  [/ (?=[ーっゃゅょんァィゥェォッャュョンを、。」])|(?<=[「、]) /g, ''],
  [compilePattern('g')`(?<=[${KANJI}ァ-ヺー]) (?=[のとにはがでへも][ ${KANJI}ァ-ヺ、])`, ''],
];

const KANA_DATE_WORDS = {
  がつ: '月',
  にち: '日',
  げつ: '月',
  か: '火',
  すい: '水',
  もく: '木',
  きん: '金',
  ど: '土',
};

const LOOKALIKE_RULES = [
  [/曰/g, '日'],
  [/(?<=[ァ-ヺ])[一-](?=[ァ-ヺ])/g, 'ー'],
  [compilePattern('g')`(?<![ァ-ヺぁ-ゖ\d)])ー(?=[${KANJI}])`, '一'],
  [/(?<=\d)[Oo〇](?=[\d月日時分:])|(?<=\d:\d?)[Oo]/g, '0'],
  [/(?<![A-Za-z])[lI](?=\d? ?[月日時]|\d[:/(])|(?<=[\d月])[lI](?=[\d月日(])/g, '1'],
  [/(?<=[\d日)])[ー一](?=\d{1,2}[日月/:時(])|(?<=:\d\d|\d時)[ー一]$/g, '~'],
];

const MISREADING_RULES = Object.entries(MISREADINGS).map(([word, pattern]) => [pattern, word]);
const MISREADING_HINT = new RegExp(MISREADING_RULES.map(([pattern]) => pattern.source).join('|'));

const KANA_DATE_RULES = [
  [
    /(?<=\d ?)(?:がつ|にち)|(?<=(?:[\d日]|にち) ?\()(?:にち|げつ|か|すい|もく|きん|ど)(?:ようび)?(?=\))/g,
    (word) => KANA_DATE_WORDS[word.replace('ようび', '')],
  ],
];

const DATE_SPACE_RULES = [
  [/(?<![\d/:.])([12]) ?(0) ?(\d) ?(\d)(?= ?[年・./])/g, '$1$2$3$4'],
  [/(?<=月 ?[1-3]) (?=\d ?日)|(?<=(?:^|年 ?)1) (?=[0-2] ?月)|(?<=^[1-3]) (?=\d ?日 ?\()/g, ''],
  [
    /(?<=\d) (?=[年時分]|月 ?\d{1,2} ?日|月の|日 ?\(|日[にはまかの])|(?<=\d ?月 ?\d{1,2}) (?=日)/g,
    '',
  ],
  [/(?<=令和|平成|\d月(?= \d{1,2}(?:日|\())|\d年(?= \d{1,2}月)|\d時(?= \d{1,2}分)|午[前後]) /g, ''],
  [/(?<=\d) ?([/:]) ?(?=\d{1,2}(?![\d日月]))/g, '$1'],
];

// Every spelling of a date's weekday becomes (月), also when OCR lost a bracket.
const WEEKDAY_RULES = [
  [
    /(?<=[\d日]) ?[([〈<【{] ?([日月火水木金土])(?:曜日?)?(?: ?[・、,/]? ?[祝休]日?)? ?[)\]〉>】}]/g,
    '($1)',
  ],
  [/(?<=\d日|\/\d{1,2}) ?([日月火水木金土])(?:曜日?|\)|(?=\s|$))/g, '($1)'],
  [/(?<=[\d日]) ?\(([日月火水木金土])(?![)曜])(?![^()\s]{0,12}\))/g, '($1)'],
];

const ENGLISH_RULES = [
  [/\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?=[l\d]\d?\/)/g, '$1 '],
  [/(?<=\d) (?=(?:st|nd|rd|th)\b)/g, ''],
  [/(?<=\b\d)O(?=\b|th|:)|(?<=\d[:.]\d?)O(?=[O\d\s]|[ap]m|$)|(?<=\d[:.]O)O/g, '0'],
  [/\b[lI](?=\d(?:\b|th))|(?<=\b\d)l(?=\b|st|th)/g, '1'],
];

// Each step's `hint` is a cheap test that lets most lines skip its rules.
const UNICODE_STEPS = [{ hint: /[①-⒇❶-➉㊊-㊐]/, rules: MARKER_RULES }];
const COMMON_STEPS = [
  {
    hint: /[\u00AD\u200B-\u2060\uFEFF\uFE0F\uE000-\uF8FF〜∼−|│*]| {2}|\]$/,
    rules: CHARACTER_RULES,
  },
];
const JAPANESE_STEPS = [
  { hint: /[^ -~] /, rules: SPACE_RULES },
  { hint: /[曰一ーOo〇lI-]/, rules: LOOKALIKE_RULES },
  { hint: MISREADING_HINT, rules: MISREADING_RULES },
  { hint: KANJI_NUMERAL_HINT, rules: KANJI_NUMERAL_RULES },
  { hint: /\d ?(?:がつ|にち)|\([ぁ-ゖ]{1,5}\)/, rules: KANA_DATE_RULES },
  { hint: /\d | \d/, rules: DATE_SPACE_RULES },
  { hint: /\d[ 日([〈<【{]*[日月火水木金土]/, rules: WEEKDAY_RULES },
];
const ENGLISH_STEPS = [{ hint: /\d(?: [snrt]|[:.]?[Ol])|[a-zI]\d/, rules: ENGLISH_RULES }];

// Most cells of a table are a number, a time or a word that no rule changes.
const PLAIN_CELL = /^(?:[\d:]+|[丁-曯曱-鿿ぁ-ゖ]+)$(?<![二三四五六七八九十][月日時].*)/;

function applySteps(text, steps) {
  let result = text;
  for (const { hint, rules } of steps) {
    if (!hint.test(result)) continue;
    for (const [pattern, replacement] of rules) result = result.replace(pattern, replacement);
  }
  return result;
}

/** Returns one line in the single spelling that parsers expect. A tab separates cells. */
export function normalizeText(rawText) {
  if (PLAIN_CELL.test(rawText) && !MISREADING_HINT.test(rawText)) return rawText;
  const text = applySteps(
    applySteps(rawText, UNICODE_STEPS).normalize('NFKC'),
    COMMON_STEPS,
  ).trim();
  return applySteps(text, containsJapanese(text) ? JAPANESE_STEPS : ENGLISH_STEPS);
}
