// Patterns that combine both languages. A page may mix them, so no parser selects a language.
import { compileEnding, compilePattern } from '../text/patterns';
import * as enEvents from './en/events';
import * as enGrammar from './en/grammar';
import * as enLabels from './en/labels';
import * as enSupplies from './en/supplies';
import * as jaEvents from './ja/events';
import * as jaGrammar from './ja/grammar';
import * as jaLabels from './ja/labels';
import * as jaSupplies from './ja/supplies';

const pattern = compilePattern('i');

function compileWords(japaneseWords, englishWords) {
  return pattern`${japaneseWords}|\b${englishWords}\b`;
}

export const CANCELLATION = compileWords(jaGrammar.CANCELLATIONS, enGrammar.CANCELLATIONS);
export const DEADLINE_WORD = compileWords(jaGrammar.DEADLINE_WORDS, enGrammar.DEADLINE_WORDS);
export const END_WORD = compileWords(jaGrammar.END_WORDS, enGrammar.END_WORDS);
export const MEETING_WORD = compileWords(jaGrammar.MEETING_WORDS, enGrammar.MEETING_WORDS);
export const NOTIFICATION_WORD = compileWords(
  jaGrammar.NOTIFICATION_WORDS,
  enGrammar.NOTIFICATION_WORDS,
);
export const POSTPONEMENT = compileWords(jaGrammar.POSTPONEMENTS, enGrammar.POSTPONEMENTS);
export const RAIN_WORD = compileWords(jaGrammar.RAIN_WORDS, enGrammar.RAIN_WORDS);
export const RECEPTION_WORD = compileWords(jaGrammar.RECEPTION_WORDS, enGrammar.RECEPTION_WORDS);
export const START_WORD = compileWords(jaGrammar.START_WORDS, enGrammar.START_WORDS);

export const EVENT_NAME = pattern`(?:[」』\s(・、【]|\d(?=\d?[:時年]|$)|$)(?<=${jaEvents.EVENT_NOUNS}[」』\s(・、【\d]?)|\b(?=[a-z])${enEvents.EVENT_NOUNS}s?\b`;
export const DEADLINE_NAME = compileEnding`(?:${jaEvents.DEADLINE_NOUNS}|\b${enEvents.DEADLINE_NOUNS}s?)`;
export const LESSON = pattern`^(?:${jaEvents.SUBJECTS}|${enEvents.SUBJECTS})$`;
export const OVERNIGHT_EVENT =
  /泊|旅行|合宿|林間|臨海|キャンプ|移動教室|\b(?:camp|residential|overnight)\b/i;
export const CLOSURE = /(?:お休み|休[業校園所]日?|代休|休日)$|\b(?:no school|closed)\b/i;
export const ROUTINE_DAY =
  /^(?:(?:通常|平常)(?:授業|日課|保育|どおり)|(?:regular|normal) (?:classes|day|school.*))$/i;
export const AUDIENCE = pattern`^(?:${jaEvents.AUDIENCES}(?:のみ|対象)?|${enEvents.AUDIENCES}(?: only)?)$`;
export const PLACE = pattern`
  $(?<=${jaEvents.PLACE_NOUNS})|^(?:(?:in|at) )?(?:the )?(?:school |main |sports )?${enEvents.PLACE_NOUNS}$`;
export const PUBLIC_HOLIDAY = pattern`^${jaEvents.PUBLIC_HOLIDAYS}$|${enEvents.PUBLIC_HOLIDAYS}`;

export const BIRTHDAY_HEADING =
  /誕生日おめでとう|たんじょう(?:び|日)おめでとう|生まれの(?:お友|おとも)|birthdays?$/i;
export const WEEK_HEADING = pattern`${jaLabels.WEEK_HEADINGS}|${enLabels.WEEK_HEADINGS}`;
export const BOILERPLATE = pattern`${jaLabels.BOILERPLATE}|${enLabels.BOILERPLATE}`;
export const GENERIC_HEADING = pattern`^(?:${jaLabels.GENERIC_HEADINGS}|${enLabels.GENERIC_HEADINGS})$`;
export const MASTHEAD_WORD = pattern`${jaLabels.MASTHEAD_WORDS}|${enLabels.MASTHEAD_WORDS}`;
export const NOTICE_SUFFIX = pattern`(?:${jaLabels.NOTICE_SUFFIXES}|${enLabels.NOTICE_SUFFIXES})$`;
export const REPLY_SLIP_MARKER = pattern`${jaLabels.REPLY_SLIP_MARKERS}|${enLabels.REPLY_SLIP_MARKERS}`;

// Matched backward, so each lookbehind skips the other language's nouns.
export const SUPPLY_NAME = compileEnding`
  (?:${jaSupplies.SUPPLY_NOUNS}(?<=[^ -~]) ?(?:\d+[^\d\s]{1,2}|など|等|多めに?)?|\b${enSupplies.SUPPLY_NOUNS}(?<=[a-z])(?:e?s)?)`;
export const EMPTY_VALUE = pattern`^(?:${jaSupplies.EMPTY_VALUES}|${enSupplies.EMPTY_VALUES})$`;
