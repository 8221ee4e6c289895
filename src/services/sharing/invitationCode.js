/** The server's alphabet: digits and capital letters without 0, 1, I, L, O and U. */
const CODE_PATTERN = /^[2-9A-HJKMNP-TV-Z]{8}$/;
/** Hyphens, dashes, the minus sign, and the long vowel mark that a Japanese keyboard types. */
const HYPHEN_VARIANTS = /[\u2010-\u2015\u2212\u30fc]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const LINK_PATTERN = /MOTTA:\/{2,3}JOIN\/([0-9A-Z-]+)/g;
const WORD_PATTERN = /[0-9A-Z]+(?:-[0-9A-Z]+)*/g;
const FORMATTED_CODE_PATTERN = /^\w{4}-\w{4}$/;

/** Returns the one valid code among `candidates`, or null if there are none or several. */
function findSingleCode(candidates) {
  const codes = new Set(
    candidates.map((text) => text.replace(/[\s-]/g, '')).filter((code) => CODE_PATTERN.test(code)),
  );
  return codes.size === 1 ? Array.from(codes)[0] : null;
}

/**
 * Returns the 8 canonical characters of the code in `text`, or null. `text` is a typed code, an
 * invitation link, or a whole message that contains the link or the hyphenated code.
 */
export function parseInvitationCode(text) {
  const normalizedText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(HYPHEN_VARIANTS, '-')
    .replace(INVISIBLE_CHARACTERS, '');
  const linkedCodes = Array.from(normalizedText.matchAll(LINK_PATTERN), (match) => match[1]);
  if (linkedCodes.length > 0) return findSingleCode(linkedCodes);

  // Inside a message the hyphen is required, or a word such as "THEATERS" would be a code.
  const words = normalizedText.match(WORD_PATTERN) ?? [];
  const formattedCodes = words.filter((word) => FORMATTED_CODE_PATTERN.test(word));
  return findSingleCode([normalizedText, ...formattedCodes]);
}

/** Formats a code for display: `K7M49QXP` and `K7M4-9QXP` both become `K7M4-9QXP`. */
export function formatInvitationCode(code) {
  return code.replace(/^(\w{4})(\w{4})$/, '$1-$2');
}
