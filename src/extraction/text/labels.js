import * as en from '../vocabulary/en/labels';
import * as ja from '../vocabulary/ja/labels';
import { compilePattern } from './patterns';
import { isSentence } from './sentences';

const pattern = compilePattern('i');

export const BULLETS = '・•●○◯〇◎◆◇■□☐☑✓✔▪▫◦‣▶►▷▼▽★☆♪*❄✿❀♦♥➢➤→·';
const OPENING_BRACKETS = '【〈《≪<\\[〔';
const CLOSING_BRACKETS = '】〉》≫>\\]〕';

// 持参 at the end of a line is a verb, not a label.
const NOT_A_VERB = '(?!ご?(?:持参|用意|準備)$)';
const ANY_LABEL = [...Object.values(ja.LABELS), ...Object.values(en.LABELS)].join('|');
const JAPANESE_LABEL = Object.values(ja.LABELS).join('|');
const SUPPLIES_LABEL = `${NOT_A_VERB}${ja.LABELS.supplies}|\\b${en.LABELS.supplies}`;

const MARKER = pattern`
  ^(?:[${BULLETS}※#]+|[-–](?!\d)|[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u2600-\u27BF]|o(?= )
  |\(\d{1,2}\)|\d{1,2}\)|\d{1,2}[.、,](?!\d)|\d{1,2}\.(?=\d{1,2}月)|[一二三四五六七八九]、
  |\d{1,2}\s?(?=(?:${JAPANESE_LABEL})(?:[\s:(]|$)))\s*`;

const LEADING_LABEL = pattern`
  ^(?:[${OPENING_BRACKETS}(] ?(${ANY_LABEL}) ?[${CLOSING_BRACKETS})][\s:]*
  |(${ANY_LABEL})(?:について)?(?: ?\([^()]*\))?(?:\s?(?:[:;→⇒=?]|\.{2,}|・{2,}|[-–] )\s*|\t\s*|[\s${BULLETS}!]*$)
  |(${JAPANESE_LABEL})(?: +|/(?!日)|(?=\d{1,2}[月/:]|令和))
  |(${ja.LABELS.supplies})(?:[・/、]|は、?|(?=[•□])))`;

/** Matches the space before a label in the middle of a line. */
export const INLINE_LABEL_BOUNDARY = compilePattern('gi')`
  [\s(、,/${BULLETS}](?=(?!due:)(?:${ANY_LABEL}) ?:|${NOT_A_VERB}${ja.LABELS.supplies}(?:[\s・/は]|\.\.|$))
  |.(?=[${OPENING_BRACKETS}](?:${ANY_LABEL})[${CLOSING_BRACKETS}])(?<=\s)`;

const NAMED_SUPPLIES_LABEL = pattern`
  ^[${OPENING_BRACKETS}]?(?:(.{2,24}?)(?:の日|当日)?(?:の|に|で| |:|[${CLOSING_BRACKETS}])?(?:${SUPPLIES_LABEL})|(?:${SUPPLIES_LABEL}) (?:for|to|on) ([^:]{2,40}?))
  (?:について)?(?:[${CLOSING_BRACKETS}]:?|[:・]|\.{2,}|$)\s*`;

function compileRolePatterns(japaneseWords, englishWords) {
  return Object.keys(japaneseWords).map((role) => ({
    role,
    rolePattern: pattern`^(?:${japaneseWords[role]}|${englishWords[role]})$`,
  }));
}

const LABEL_ROLES = compileRolePatterns(ja.LABELS, en.LABELS);
const HEADER_ROLES = [...compileRolePatterns(ja.COLUMN_HEADERS, en.COLUMN_HEADERS), ...LABEL_ROLES];
const MAX_HEADER_LENGTH = 24;
export const MAX_LABEL_LENGTH = 30;

function findRole(roles, text) {
  return roles.find(({ rolePattern }) => rolePattern.test(text))?.role ?? null;
}

/** Splits a leading bullet or item number from `text`. */
export function splitMarker(text) {
  const marker = MARKER.exec(text)?.[0] ?? '';
  return { marker: marker.trim(), body: text.slice(marker.length) };
}

/** Returns the same value for all markers of one list, such as (1) and (2). */
export function getMarkerKind(marker) {
  return marker.replace(/\d+/, '0');
}

/** Returns `{ role, name, value }` when `text` starts with a label such as 日時 or "When:". */
export function parseLabel(text) {
  if (/^[\d※・]/.test(text)) return null;
  const match = LEADING_LABEL.exec(text);
  if (!match) return null;
  const name = match[1] ?? match[2] ?? match[3] ?? match[4];
  return { role: findRole(LABEL_ROLES, name), name, value: text.slice(match[0].length) };
}

/** Whether `text` is a label with no value after it. */
export function isBareLabel(text) {
  return text.length < MAX_LABEL_LENGTH && parseLabel(splitMarker(text).body)?.value === '';
}

/** Parses a supplies label that follows or precedes other words, as in 始業式の持ち物. */
export function parseNamedSuppliesLabel(text) {
  const match = /物|もの|bring|pack|list|need/i.test(text) && NAMED_SUPPLIES_LABEL.exec(text);
  if (!match) return null;
  const subject = match[1] ?? match[2];
  const isRequest = isSentence(match[0]) || /\b(?:please|should|to|will)$/i.test(subject);
  return isRequest
    ? null
    : { role: 'supplies', name: '', subject, value: text.slice(match[0].length) };
}

/** Returns the role of the table column or row that `text` heads, or null. */
export function getHeaderRole(text) {
  return text.length > MAX_HEADER_LENGTH ? null : findRole(HEADER_ROLES, text.replace(/:$/, ''));
}
