import { flatMap } from '../flatMap';
import { maskBrackets } from '../text/brackets';
import { compilePattern, findMatches, getMatchEnd } from '../text/patterns';
import { EVENT_NOUNS } from '../vocabulary/ja/events';
import { BRING_ADVERBS, BRING_VERBS, NEGATIONS } from '../vocabulary/ja/supplies';
import { isKnownSupply, splitSupplyList } from './splitSupplyList';

const REQUEST = compilePattern(
  'g',
)`(?:([をがもは]|のみ|だけ)|の(?=ご?(?:用意|準備|持参))|(?=ご?持参|必要$))[、 ]?(?:${BRING_ADVERBS}[、 ]?)*(${BRING_VERBS})`;
const NEGATION = compilePattern()`^[^、]{0,8}${NEGATIONS}|^[^、]{0,8}(?:ました|いただき、)`;
// "ビー玉を使います" names a supply when a request without an object follows it.
const USE_VERB = '(?:を(?:使います|使用します|つかいます|使う|使用する)|が(?:いります|要ります))';
const OBJECTLESS_REQUEST = `(?:${BRING_ADVERBS}|[、\uE001])*${BRING_VERBS}`;
const USE_WITH_REQUEST = compilePattern()`${USE_VERB}(?:ので|ため|から)(?:、?[^を、]{1,12}た(?:もの|物)を)?${OBJECTLESS_REQUEST}`;
const PREPARATION = compilePattern()`(?:には?(?:記名を?し|名前を書い|(?:必要事項を)?記入し)|(?:のみ|は)洗濯を?し)て?、?(?=${OBJECTLESS_REQUEST})`;
const IF_OWNED =
  /が(?:ある|あれば|ありましたら)(?:方は|人は|場合は)?、?(?=お持ち|持た|持っ|ご持参)/;
const USE = compilePattern()`(?:${USE_VERB}|を(?:配りました|配[付布]しました|持ち帰りま(?:す|した)|集めて(?:い|おり)ます))$`;
const BARE_REQUEST = compilePattern()`^(?:${OBJECTLESS_REQUEST}|[^を]*(?:持たせて|お持ち(?!帰)|ご持参))`;
const REQUEST_WORD = compilePattern()`${BRING_VERBS}|${USE.source}|持ち物|もちもの|(?:もの|物|るの)は`;
const DEFINITION =
  /(?:持ち物|もちもの|持って[く来]る(?:もの|物|の)|(?:用意|準備)する(?:もの|物)|必要な(?:もの|物))は、?(.+?)(?:です|になります|となります|$)/;
const CLAUSE_END = compilePattern('g')`
  ${EVENT_NOUNS} |\) |ても(?![よい良か構大])、?|[^、と・ ](?=「)|ので、?|(?<=す)から、?|(?<=[」科工])で使う|ため[にの]?、?|(?<=[」科工])で|までに|(?<![ぁ-ゖ])(?:には?|から|で|は)、|として|(?:場合|際|とき|日)に?も、?|の中に|ますが|ですが|[\t:]|\uE001~?(?:開始|集合|出発|の朝)?の?[にはも]?[、 ]?
  |(?:[^ぁ-ゖ、・と の]|[にでてとへ]|さん|ども|たち|とき)は、?(?!さみ|ちまき|き[な慣替])
  |[をが][^、]{0,10}[^、][しりきみて]、|[一-鿿]し、|(?:さて|また|なお|[そこ]の(?:ほか|他)に?[はも]?|ほかに[はも]?|さらに|(?<!に)加えて|あわせて|併せて|そして|ただし|つきましては|念のため|それから|当日|毎日|必ず|各自|ながら|よう|際|場合|上|うえ|方|さんに|様に)、|(?:リュック(?:サック)?|かばん|カバン|バッグ|ランドセル|手さげ|手提げ|袋)には?、?(?![入い]れ)|^(?:[そこ]の(?:ほか|他)に?|当日|毎日|必ず|各自で?|お子さ[んま]に)は?、?`;
const ABSTRACT_NOUN =
  /(?:協力|理解|連絡|確認|注意|記入|記名|提出|申し?込み?|予約|手続き|許可|印|心|気持ち|興味|関心|自信|目標|意識|責任|余裕|時間|こと|もの|物|準備|対応|対策|補給|休憩|感謝|笑顔|あいさつ|思いやり)$/;
const KATAKANA_ENDING = /[ァ-ヺー]{3}$/;

function readItemsBefore(text, maskedText, start, end) {
  const lastClauseEnd = findMatches(CLAUSE_END, maskedText.slice(start, end)).at(-1);
  const listStart = start + (lastClauseEnd ? getMatchEnd(lastClauseEnd) : 0);
  return splitSupplyList(
    text
      .slice(listStart, end)
      .replace(/^(?:いつもの|[^、]{1,8}(?:にする|[にで]使(?:う|った|用する)))/, ''),
  );
}

/** Reads the things that a sentence asks for. In `sentence`, U+E001 stands for each date. */
export function readJapaneseSupplies(sentence, nextSentence) {
  if (!REQUEST_WORD.test(sentence)) return [];
  const text = sentence
    .replace(USE_WITH_REQUEST, 'を持たせて')
    .replace(PREPARATION, 'を')
    .replace(IF_OWNED, 'を')
    .replace(USE, (match) => (BARE_REQUEST.test(nextSentence) ? 'を持たせて' : match));
  const definition = DEFINITION.exec(text);
  if (definition) return splitSupplyList(definition[1]);
  const maskedText = maskBrackets(text);
  let start = 0;
  return flatMap(findMatches(REQUEST, maskedText), (match) => {
    const items = readItemsBefore(text, maskedText, start, match.index);
    start = getMatchEnd(match);
    if (NEGATION.test(text.slice(match.index))) return [];
    // お願いします takes any object, and は marks any topic.
    const [isTopic, isVague] = [match[1] === 'は', /^(?:お願い|おねがい)/.test(match[2])];
    if (isTopic && isVague) return [];
    if (isTopic || isVague) return items.filter(isKnownSupply);
    // 持たせる always takes an object to bring; 準備 and 必要 often take an abstract one.
    const isCertain = /持|もた|もっ/.test(match[2]);
    return items.filter(
      (item) =>
        isKnownSupply(item) ||
        (!ABSTRACT_NOUN.test(item) &&
          (isCertain ||
            /用意|忘|わす/.test(match[2]) ||
            items.some(isKnownSupply) ||
            KATAKANA_ENDING.test(item))),
    );
  });
}
