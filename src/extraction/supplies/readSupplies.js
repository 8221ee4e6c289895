import { flatMap } from '../flatMap';
import { containsJapanese, findMatches } from '../text/patterns';
import { maskTimes } from '../times/findTimes';
import { EVENT_NAME } from '../vocabulary';
import { readEnglishSupplies } from './englishSupplySentence';
import { readJapaneseSupplies } from './japaneseSupplySentence';
import { isKnownSupply, isSupplyList, splitSupplyList } from './splitSupplyList';

const REQUEST_HINT =
  /[持用準忘必使配要入集願携]|いり|わすれ|おねが|も[たっち]|bring|pack|send|need|require|BYO|come|carry|with|ha[sv]|provide|forget|remember|take|supply|donate|contribute|must|essential|mandatory|compulsory|recommended|should/i;
const LIST_ENDING = /(?:を?ご?持参|です|[にと]なります)$/;
const TRAILING_REMARK = / \S*(?:ください|ます|ましょう)$/;
const PRICE_OR_INSTRUCTION = /\d円(?![分以程ま)])|[をがは]\S*[るうむく]$/;
const PARENTHESIZED = /\(([^()]+)\)/g;

function readRequest(sentence, nextText = '') {
  if (!REQUEST_HINT.test(sentence)) return [];
  const text = maskTimes(sentence);
  const read = containsJapanese(text) ? readJapaneseSupplies : readEnglishSupplies;
  const outerItems = read(text.replace(/\([^()]*(?:持参|\bBYO|\bbring)[^()]*\)/gi, ''), nextText);
  return outerItems.length > 0
    ? outerItems
    : flatMap(findMatches(PARENTHESIZED, text), (match) => read(match[1], ''));
}

/** Reads "遠足(弁当)" and a row's further cells, where only known things count as supplies. */
function readRowSupplies(text) {
  if (/^\uE001\s?[^\s(]*$/.test(text)) return [];
  const bracketedTexts = findMatches(PARENTHESIZED, text).map((match) => match[1]);
  const laterCells = maskTimes(text)
    .replace(/^[\uE001\s]+/, '')
    .replace(/\uE001~?/g, '\t')
    .split(/\t|(?<=[^ -~]) /)
    .slice(1);
  return [...bracketedTexts, ...laterCells]
    .filter((part) => !EVENT_NAME.test(part) && !/なし|不要|\bwear\b/i.test(part))
    .map((part) => splitSupplyList(part.replace(/^要|(?:あり|の日)$/g, '')))
    .filter((items) => items.length > 0 && items.filter(isKnownSupply).length > items.length / 2)
    .flat();
}

function readLabelledSupplies(text, { isSentence, isTableRow }) {
  const requestedItems = isSentence ? readRequest(text) : [];
  if (requestedItems.length > 0) return requestedItems;
  const cell = isTableRow ? text.split('\t')[0] : text;
  // A remark may follow the items after a space: "水筒 タオル 動きやすい服装でお越しください".
  const listText = isSentence
    ? cell.replace(LIST_ENDING, '').replace(TRAILING_REMARK, '')
    : cell.replace(LIST_ENDING, '');
  return splitSupplyList(listText.replace(/^.*\uE001[^:]{0,3}:|\uE001/g, ''));
}

/** A bullet or a separator marks supplies only where the line names known things to bring. */
function readUnlabelledList({ text, marker, isTableRow }) {
  const isList =
    isTableRow || (marker === '※' ? /[、,・]/.test(text) : marker !== '' || /[、,]/.test(text));
  return isList && !PRICE_OR_INSTRUCTION.test(text) && isSupplyList(text)
    ? splitSupplyList(text)
    : [];
}

/** Returns the supplies in `text`, which is all or part of `statement` with U+E001 for each date. */
export function readSupplies(text, statement) {
  const { label, isSentence, dateGroups } = statement;
  if (label?.role === 'supplies') return readLabelledSupplies(text, statement);
  if (statement.isHeading || (statement.isTaken && !text.includes('('))) return [];
  const requestedItems = readRequest(text, statement.next?.text);
  if (requestedItems.length > 0 || isSentence || label) return requestedItems;
  if (dateGroups.length > 0) return statement.section.isReplySlip ? [] : readRowSupplies(text);
  return readUnlabelledList(statement);
}
