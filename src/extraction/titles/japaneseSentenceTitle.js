import { flatMap } from '../flatMap';
import { isKnownSupply } from '../supplies/splitSupplyList';
import { removeParentheses } from '../text/brackets';
import {
  compileEnding,
  compilePattern,
  findMatches,
  getMatchEnd,
  HIRAGANA,
} from '../text/patterns';
import { AUDIENCE, PLACE } from '../vocabulary';
import * as ja from '../vocabulary/ja/events';
import { DEADLINE_WORDS } from '../vocabulary/ja/grammar';
import { cleanTitle } from './cleanTitle';

const pattern = compilePattern();

// Without a dictionary, a particle is recognized by the change of script on either side of it.
const PARTICLE = 'について|として|にて|から|まで|より|ので|[はがにでともへ]';
const WORD_OR_BOUNDARY = compilePattern('g')`
  「[^」]*」|『[^』]*』|${ja.KANA_WORDS}
  |([、,\s\uE001:!]|を|[とに](?=な[りっ])|です|ます|ました|(?<![${HIRAGANA}]|^)(?:${PARTICLE})|(?:${PARTICLE})(?![${HIRAGANA}])|(?<=[きりびみせ])[はがに]|[はがに](?=[ごお][^${HIRAGANA}])|のため)`;
const MODIFIER = pattern`^.*(?:[^${HIRAGANA}](?:する|した|される|れる|いる|う|く|ちに待った|しい|な)|ている|ていた|いただく|する)(?=[^${HIRAGANA}]|お)(?!会|式)`;
const LEADING_WORDS =
  /^(?:の|[はもに](?![ぁ-ゖ])|いよいよ|また|なお|さて|そして|(?:今年度?|本年度?|毎年|恒例|次回|今回|来週|今週|今月|来月|[^の]*最後|[^の]*最初|初めて|はじめて|本校|本園|下|下記|別紙|同封|添付|次|予定)の|毎年|(?:下記|次|以下|標記|左記)の(?:とおり|通り|よう)|とおり)+/;
const EVENT_ENDING = compileEnding`${ja.EVENT_NOUNS}[」』]?`;
const DEADLINE_ENDING = compileEnding`${ja.DEADLINE_NOUNS}[」』]?`;
const DEADLINE_SUFFIX = pattern`の?(?:提出)?${DEADLINE_WORDS}日?$`;
const SUBJECT = pattern`(?:^|の)${ja.SUBJECTS}(?:の(?:授業|学習|時間)|の?「.*」|の)?$`;
const APPLICANT = /^[^、をに]+[をにへ][^、を]{0,12}(?:方|ご家庭|場合)は/;
const VERBAL_NOUN =
  /^(見学|体験|訪問|鑑賞|観察|収穫|探検|たんけん|清掃|撮影|測定|販売|回収)(?:し|す|いた|させ)/;
const STAGES = [
  { verb: '始ま|はじま|開始|スタート', suffix: '開始' },
  { verb: '終了|終わ|おしまい', suffix: '終了' },
  { verb: '停止', suffix: '停止' },
  { verb: 'ありません|ございません|なし|提供できません', suffix: 'なし' },
].map(({ verb, suffix }) => ({
  suffix,
  predicate: pattern`^[はがを]、?(?:\uE001(?:から|より|で|に)、?)?(?:${verb})`,
}));
const REQUEST = /ください|お願い|持たせ|持って/;
const EVENT_PREDICATE = pattern`^${ja.EVENT_PREDICATES}`;
const NON_EVENT = pattern`(?:^|の)${ja.NON_EVENT_NOUNS}$|^[${HIRAGANA}]{1,2}$|^.$|^[\d~-]+(?:時間目|校時|[枚本個名人回])?$|[てでしるたくい]$(?<![出返渡]し|拾い|集い|つどい|払い)`;
// Above a plain noun and below an event: 給食はありません is usually a note on another event.
const NEGATED_SCORE = 2.5;
const MAX_PHRASE_LENGTH = 16;

function splitPhrases(text) {
  const phrases = [];
  let start = 0;
  for (const match of findMatches(WORD_OR_BOUNDARY, `${text}、`).filter((item) => item[1])) {
    if (match.index > start)
      phrases.push({
        text: text.slice(start, match.index),
        start,
        following: text.slice(match.index),
      });
    start = getMatchEnd(match);
  }
  return phrases;
}

function trimPhrase(text) {
  const quoted = /^(.*?)[「『](.+?)[」』]$/.exec(text);
  if (quoted)
    return EVENT_ENDING.test(quoted[1]) || SUBJECT.test(quoted[1])
      ? text.replace(LEADING_WORDS, '')
      : quoted[2];
  const phrase = text
    .replace(MODIFIER, '')
    .replace(LEADING_WORDS, '')
    .replace(/(?:の(?:予定|際|日程|時間)|の?当日|[一二三四五六七八九十百千]+円)$/, '');
  return phrase.length > MAX_PHRASE_LENGTH ? phrase.replace(/^.*[^ぁ-ゖ]の(?=.{3})/, '') : phrase;
}

/** The object of a verb names the activity, unless it is a thing to bring: 苗を植えます。 */
function scoreObject(name, following) {
  if (/^は、?\uE001/.test(following)) return 2;
  if (!following.startsWith('を')) return following.startsWith('は') ? 0.5 : 0;
  return (REQUEST.test(following) && !/^を、?(?:ご?提出|出し)/.test(following)) ||
    isKnownSupply(name)
    ? 0.5
    : 1.5;
}

/** Joins "授業参観と懇談会" into one name, and turns "消防署を見学します" into 消防署見学. */
function joinPhrases(phrases) {
  const joined = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const particle = previous?.following.slice(
      0,
      phrase.start - previous.start - previous.text.length,
    );
    const isEvent = EVENT_ENDING.test(phrase.text);
    const verbalNoun =
      /^[をへ](?:、?\uE001に、?)?$/.test(particle) && VERBAL_NOUN.exec(phrase.text)?.[1];
    if (verbalNoun)
      joined.push({ ...previous, text: previous.text + verbalNoun, following: 'を行' });
    else if (particle === 'と' && isEvent && EVENT_ENDING.test(previous.text))
      joined[joined.length - 1] = {
        ...phrase,
        start: previous.start,
        text: `${previous.text}と${phrase.text}`,
      };
    else joined.push(phrase);
  }
  return joined;
}

function scoreEventPhrase(name, { text, following }) {
  const isEventNoun = EVENT_ENDING.test(name);
  // A reason names the event only when nothing else does.
  if (following.startsWith('のため')) return isEventNoun ? 1.5 : 0;
  if (!isEventNoun && (PLACE.test(name) || AUDIENCE.test(name))) return 0;
  const predicateScore = EVENT_PREDICATE.test(following) ? 2 : scoreObject(name, following);
  return (
    (isEventNoun ? 3 : 0) + predicateScore + (/[」』]$/.test(text) || SUBJECT.test(name) ? 1.5 : 0)
  );
}

function scoreDeadlinePhrase(name, { text, following }) {
  if (SUBJECT.test(name)) return 1;
  if (/^[はを]、?\uE001まで(?!に持)/.test(following) && !DEADLINE_ENDING.test(name)) return 2.5;
  if (APPLICANT.test(text + following) && !/^(?:ご?希望|参加|出席)/.test(name)) return 2.5;
  if (
    /^[でに]/.test(following) &&
    !following.startsWith('について') &&
    !/^に(?:ご?記入|必要事項|回答|ご回答)/.test(following)
  )
    return 0;
  return (
    (DEADLINE_ENDING.test(name) || DEADLINE_SUFFIX.test(text) ? 3 : 0) +
    Number(EVENT_ENDING.test(name)) * 2 +
    Number(/^[はをが]/.test(following)) / 2
  );
}

/**
 * Returns `{ text, score }` for each noun phrase that may name the event or the thing that is due.
 * In `sentence`, U+E001 stands for each date and time.
 */
export function listJapaneseNames(sentence, isDeadline) {
  return flatMap(
    joinPhrases(splitPhrases(removeParentheses(sentence).replace(/[\d,]+円/g, ''))),
    (phrase) => {
      const name = trimPhrase(isDeadline ? phrase.text.replace(DEADLINE_SUFFIX, '') : phrase.text);
      if (
        name === '' ||
        /^ま[すし]/.test(phrase.following) ||
        (NON_EVENT.test(name) && !(EVENT_ENDING.test(name) && !/^[こそ]の日$/.test(name)))
      )
        return [];
      const stage = !isDeadline && STAGES.find(({ predicate }) => predicate.test(phrase.following));
      const isNegated = stage && ['停止', 'なし'].includes(stage.suffix);
      return {
        text: cleanTitle(
          isNegated || (stage && !EVENT_ENDING.test(name)) ? name + stage.suffix : name,
        ),
        isLesson: SUBJECT.test(name),
        score: isNegated
          ? NEGATED_SCORE
          : (isDeadline ? scoreDeadlinePhrase : scoreEventPhrase)(name, phrase),
      };
    },
  );
}
