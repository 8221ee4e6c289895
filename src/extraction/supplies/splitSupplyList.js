import {
  balanceParentheses,
  maskBrackets,
  removeParentheses,
  splitOutsideBrackets,
} from '../text/brackets';
import { BULLETS } from '../text/labels';
import { compilePattern, containsJapanese, HIRAGANA, JAPANESE } from '../text/patterns';
import { isSentence } from '../text/sentences';
import { EMPTY_VALUE, SUPPLY_NAME } from '../vocabulary';
import { ADJECTIVES } from '../vocabulary/en/supplies';
import { CHECKLIST_HEADERS, NEGATIONS, SUPPLY_NOUNS } from '../vocabulary/ja/supplies';

const pattern = compilePattern('g');

const SEPARATOR = pattern`[、;\t${BULLETS}]|,(?!\d{3})|(?<!\d)/(?!\d)|(?:^| )- |\(\d{1,2}\)|(?<=^|\s)\d{1,2}[.)](?!\d)|(?<=[${JAPANESE}])\.`;
const JAPANESE_CONJUNCTION = pattern`
  (?<=[^${HIRAGANA}\s]) ?と(?![うきしもこ]|な[っりる]|い[うっ])|(?<=[${HIRAGANA}])と ?(?=[^${HIRAGANA}]|お)|(?<=${SUPPLY_NOUNS})と(?=${SUPPLY_NOUNS})|(?<=[^${HIRAGANA}\s])や(?=\S{2})|及び|および|に加えて?|のほかに?`;
const ENGLISH_CONJUNCTION = /(?:^| )(?:and|&|plus|as well as|along with) /gi;
const CONJUNCTION_HINT = /[とや及加 ]|および|のほか/;
const ITEM_CHARACTER = /[^\s\d()~:×–ー-]|[$£]\d/;
// These end a compound that a space may break: "ビニール ぶくろ".
const COMPOUND_ENDING =
  /^(?:.{1,2}|ぶくろ|セット|バッグ|シート|カード|ケース|タオル|ノート|ファイル|パック|テープ|シューズ|シャツ|ズボン)$/;
const MODIFIER_ENDING = /[のいなたる用]$/;
const ADJECTIVE_COMMA = compilePattern('gi')`, (?<=\b${ADJECTIVES}, )(?=[a-z])`;
const SPACE = / (?![\d(])/g;
const LEADING_WORDS =
  /^(?:(?:and|or|also|just|only|either|ideally|preferably|most importantly|of course|perhaps|possibly|including|plenty of|lots of) |あれば|そして|雨でも|できれば|必要に応じて)*(?:(?:an?|the|some|any|your child's|your|their|his or her|his|her) (?:own )?)?/i;
const OWNER_PREFIX = /^(?:[^:()]{1,12}(?<!\d): ?(?=\S)|\([^()]*は\))/;
const TRAILING_WORDS =
  /(?:など|等|です|※\d|多めに?|の[2-9][点つ]|だけ|のみ|\betc| in (?:an?|their|your) [a-z' -]{0,18}(?:bag|backpack))?[\s.!。:]*$/;
const NEGATED_ITEM = compilePattern(
  'i',
)`${NEGATIONS}|\bnot (?:needed|required|allowed)|\bprovided\b|^no\b|(?:なし|無し)$`;
const TIME_OR_HEADER = compilePattern(
  'i',
)`^(?:[\d:.]+ ?[ap]m|\d+[:時]\d*分?半?\D{0,4}|${CHECKLIST_HEADERS}|items?|quantity|qty|packed|tick)$`;
const MAX_KNOWN_ITEM_LENGTH = 30;

export function isKnownSupply(text) {
  const name = removeParentheses(text);
  return SUPPLY_NAME.test(name.slice(-MAX_KNOWN_ITEM_LENGTH));
}

function splitAtSpaces(item, hasOtherSeparators) {
  if (!containsJapanese(item) || !item.includes(' ')) return [item];
  const words = splitOutsideBrackets(item, SPACE);
  // A space also separates words in text for young children, and OCR adds stray ones.
  const knownCount = words.slice(0, -1).filter(isKnownSupply).length;
  const endsInSeparateItem =
    !hasOtherSeparators &&
    isKnownSupply(words.at(-1)) &&
    !COMPOUND_ENDING.test(words.at(-1)) &&
    words.slice(0, -1).every((word) => word.length > 1 && !MODIFIER_ENDING.test(word));
  return knownCount > 0 ||
    endsInSeparateItem ||
    (!hasOtherSeparators && words.length > 2 && words.every((word) => word.length > 2))
    ? words
    : [words.join('')];
}

function cleanItem(item) {
  return balanceParentheses(item)
    .replace(OWNER_PREFIX, '')
    .replace(LEADING_WORDS, '')
    .replace(TRAILING_WORDS, '')
    .replace(/^([^()]+) or an? ([^()]+)$/, '$1 (or $2)')
    .replace(/^「(.*)」$/, '$1');
}

function splitAtConjunctions(text) {
  if (!CONJUNCTION_HINT.test(text)) return [text];
  return splitOutsideBrackets(
    text,
    containsJapanese(text) ? JAPANESE_CONJUNCTION : ENGLISH_CONJUNCTION,
  );
}

function isItem(text) {
  return (
    ITEM_CHARACTER.test(removeParentheses(text)) &&
    !EMPTY_VALUE.test(text) &&
    !TIME_OR_HEADER.test(text)
  );
}

/** Splits a list into its items. Bracketed text stays whole, and negated items are left out. */
export function splitSupplyList(text) {
  const parts = splitOutsideBrackets(
    text.replace(/ ?です$/, '').replace(ADJECTIVE_COMMA, ' '),
    SEPARATOR,
  );
  const items = [];
  for (const part of parts) {
    if (NEGATED_ITEM.test(maskBrackets(part)) || isSentence(part)) continue;
    for (const phrase of splitAtConjunctions(part))
      items.push(...splitAtSpaces(phrase, parts.length > 1));
  }
  return items.map(cleanItem).filter(isItem);
}

/** Whether at least half the items of an unlabelled `text` are known things to bring. */
export function isSupplyList(text) {
  const items = splitSupplyList(text);
  return items.length > 0 && items.filter(isKnownSupply).length >= items.length / 2;
}
