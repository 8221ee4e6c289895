import { hash, randomInt } from 'node:crypto';
import { ApiError } from './ApiError.js';

const BEARER_TOKEN = /^Bearer ([0-9a-f]{64})$/;
/** Digits and capital letters without 0, 1, I, L, O and U, which are easily misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const CODE_SEPARATORS = /[\s\p{Dash}ー]/gu;

/** Returns the SHA-256 hash of the request's bearer token. */
export function getTokenHash(request) {
  const match = BEARER_TOKEN.exec(request.headers.authorization);
  if (!match) {
    throw new ApiError('unknownToken', 'The bearer token must be 64 lowercase hexadecimal digits');
  }
  return hash('sha256', match[1], 'buffer');
}

export function generateInvitationCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the same hash regardless of case, character width, hyphens and spaces. */
export function hashInvitationCode(code) {
  const canonicalCode = code.normalize('NFKC').toUpperCase().replace(CODE_SEPARATORS, '');
  return hash('sha256', canonicalCode, 'buffer');
}
