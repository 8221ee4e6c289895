// Tesseract scores a correct character 97 to 99.
const MAX_SPURIOUS_CONFIDENCE = 95;
// In line heights.
const MAX_SPURIOUS_ADVANCE = 0.5;
// The characters that Tesseract inserts, without the kana that are narrow by design.
const INSERTED_CHARACTER = /(?![ぁぃぅぇぉゃゅょァィゥェォッャュョくりトリ])[ぁ-ヶ人]/;
const DAY_SUFFIX = /[月火水木金土日間目分頃付号曜(、。,・ー一へ\dぁ-ん]/;

/** One glyph read as two, as in ハバ for ハ: the doubtful one has no width of its own. */
function isDuplicate(character, next, lineHeight) {
  const advance = Math.min(character.right, next?.left ?? Infinity) - character.left;
  return INSERTED_CHARACTER.test(character.text) && advance < lineHeight * MAX_SPURIOUS_ADVANCE;
}

/** The model lacks ㈪ to ㈰ and reads them as arbitrary kanji, which would join the title. */
function isEnclosedWeekday(character, precedingText) {
  return /\d ?日$/.test(precedingText) && !DAY_SUFFIX.test(character.text);
}

/**
 * Returns the text of a reading without the characters that Tesseract invented. `characters` are
 * `{ text, confidence, left, right }`, one for each character of `text` except the spaces.
 */
export function dropSpuriousCharacters({ text, characters }, lineHeight) {
  let result = '';
  let offset = 0;
  characters.forEach((character, index) => {
    const start = text.indexOf(character.text, offset);
    result += text.slice(offset, start);
    offset = start + character.text.length;
    const isDoubtful = character.confidence < MAX_SPURIOUS_CONFIDENCE;
    if (isDoubtful && isEnclosedWeekday(character, text.slice(0, start))) result += ' ';
    else if (!isDoubtful || !isDuplicate(character, characters[index + 1], lineHeight)) {
      result += character.text;
    }
  });
  return result.trim().replace(/\s+/g, ' ');
}
