import { flatMap } from '../flatMap';
import { maskBrackets } from '../text/brackets';
import { compilePattern, findMatches, getMatchEnd } from '../text/patterns';
import { BRING_VERBS, LIST_TERMINATORS, NEGATIONS } from '../vocabulary/en/supplies';
import { isKnownSupply, splitSupplyList } from './splitSupplyList';

const pattern = compilePattern('i');

const REQUEST = compilePattern('gi')`\b${BRING_VERBS}:? (?!to |home )`;
const REQUIREMENT =
  /^(?!.*\b(?:no|not|if|as) )(.+?) (?:(?:is|are|will be) )?(?:required|needed|essential|mandatory|compulsory|recommended|a must|(?:must|should) be (?:brought|packed|sent in))(?=$|,| for| on| from| to)/i;
const NEGATION = pattern`\b${NEGATIONS} (?:\w+ ){0,3}$`;
const TERMINATOR = pattern`,? ${LIST_TERMINATORS}\b| [-–] |[\t\uE001]|,? (?:and )?${BRING_VERBS} |,? (?:is|are|will) `;
const NON_SUPPLY =
  /\b(?:child(?:ren)?|famil(?:y|ies)|friends?|siblings?|parents?|grandparents|everyone|questions|smiles?|appetites?|enthusiasm|energy|attitude|spirit|imagination|ideas|volunteers?|helpers?|help|e-?mail|message|together|accordingly|anything|home|back|that|you|we|they)\b(?!')/i;
const CLAUSE_START =
  /\b(?:as|because|since|so|but|if|when|which|who|is|are|will|we)\b|[\t;]| [-–] /i;
const FURTHER_ITEM_START =
  /(?:,? (?:and|plus|along with|as well as)|,) (?=(?:an?|some|their|your) )/i;

function cutAtTerminator(text) {
  return text.slice(0, TERMINATOR.exec(maskBrackets(text))?.index);
}

/** A list may resume after an item's own phrase: "a shirt to dye and a plastic bag". */
function readFurtherItems(remainder) {
  const phrases = remainder.slice(0, CLAUSE_START.exec(remainder)?.index).split(FURTHER_ITEM_START);
  if (/\b(?:(?<!to )wear|leave|not)\b/i.test(phrases[0])) return [];
  return flatMap(phrases.slice(1), (phrase) => splitSupplyList(cutAtTerminator(phrase))).filter(
    isKnownSupply,
  );
}

/** Reads the things that a sentence asks for. In `text`, U+E001 stands for each date. */
export function readEnglishSupplies(text) {
  const required = REQUIREMENT.exec(text);
  const requiredItems = required ? splitSupplyList(required[1].replace(/^.*\bso /, '')) : [];
  if (requiredItems.some(isKnownSupply)) return requiredItems;
  return flatMap(findMatches(REQUEST, text), (match) => {
    const before = text.slice(0, match.index);
    if (
      NEGATION.test(before) ||
      (/\b(?:we|I|no) $/i.test(before) && !/^(?:suggest|recommend)/.test(match[0]))
    )
      return [];
    const rest = text
      .slice(getMatchEnd(match))
      .replace(/^(?:(?:the following|these)\b[^:]*: ?|(?:is|are) )/i, '');
    const listText = cutAtTerminator(rest);
    const items = splitSupplyList(listText).filter(
      (item) => isKnownSupply(item) || !NON_SUPPLY.test(item.replace(/\(.*/, '')),
    );
    const isCertain = /bring|pack|BYO|send.*(?:in|with)/i.test(match[0]);
    if (items.length === 0 || !(isCertain || items.some(isKnownSupply))) return [];
    return [...items, ...readFurtherItems(rest.slice(listText.length))];
  });
}
