import { findMatches } from '../text/patterns';

// An English word, or a run of kanji or katakana.
const WORD = /[a-z]{3,}|[一-鿿]{2,}|[ァ-ヺー]{3,}/g;
const COMMON_WORD =
  /^(?:the|and|for|with|our|all|day|week|night|evening|morning|year|grade|term|class|school|student|parent|family|children|first|last|begin|start|end|due|back|home|lesson|lunch|book|water|学校|学年|年生|学級|児童|保護者|授業|学習|予定|開始|終了|時間|学期|給食|保育|活動)$/;

function listWords(text) {
  const foldedText = text
    .toLowerCase()
    .replace(/水泳/g, 'プール')
    .replace(/\bswim\w*/g, 'swim');
  return findMatches(WORD, foldedText)
    .map(([word]) => word.replace(/([^s])s$/, '$1'))
    .filter((word) => !COMMON_WORD.test(word));
}

/**
 * Finds the event that shares a distinctive word with `text`, as "the zoo" does with "Zoo Trip".
 * Returns null if events with different titles do.
 */
export function findEventByKeyword(text, events) {
  const words = new Set(listWords(text));
  const matches = events.filter((event) => {
    event.titleWords ??= listWords(event.title.text);
    return event.titleWords.some((word) => words.has(word));
  });
  return matches.every(({ titleKey }) => titleKey === matches[0].titleKey)
    ? (matches[0] ?? null)
    : null;
}
