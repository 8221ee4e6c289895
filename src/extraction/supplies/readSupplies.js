import { flatMap } from '../flatMap';
import { maskTimes } from '../times/findTimes';
import { containsJapanese, findMatches } from '../text/patterns';
import { EVENT_NAME } from '../vocabulary';
import { readEnglishSupplies } from './englishSupplySentence';
import { readJapaneseSupplies } from './japaneseSupplySentence';
import { isKnownSupply, isSupplyList, splitSupplyList } from './splitSupplyList';

const REQUEST_HINT =
  /[持用準忘必使配要入集]|いり|も[たっち]|bring|pack|send|need|require|BYO|come|carry|with|ha[sv]|provide|forget|remember/i;
const LIST_ENDING = /(?:を?ご?持参|です|[にと]なります)$/;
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

/** Returns the supplies in `text`, which is all or part of `statement` with U+E001 for each date. */
export function readSupplies(text, statement) {
  const { label, isSentence, marker, dateGroups, isTableRow } = statement;
  if (label?.role === 'supplies') {
    const requestedItems = isSentence ? readRequest(text) : [];
    const listText = (isTableRow ? text.split('\t')[0] : text).replace(LIST_ENDING, '');
    return requestedItems.length > 0
      ? requestedItems
      : splitSupplyList(listText.replace(/^.*\uE001[^:]{0,3}:|\uE001/g, ''));
  }
  if (statement.isHeading || (statement.isTaken && !/\(/.test(text))) return [];
  const requestedItems = readRequest(text, statement.next?.text);
  if (requestedItems.length > 0 || isSentence || label) return requestedItems;
  if (dateGroups.length > 0) return statement.section.isReplySlip ? [] : readRowSupplies(text);
  const isListed = (marker !== '' && marker !== '※') || isTableRow || /[、,]/.test(text);
  return isListed && !/\d円|[をがは]\S*[るうむく]$/.test(text) && isSupplyList(text)
    ? splitSupplyList(text)
    : [];
}
