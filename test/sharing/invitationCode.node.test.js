import {
  formatInvitationCode,
  parseInvitationCode,
} from '../../src/services/sharing/invitationCode';

describe('parseInvitationCode', () => {
  it.each([
    ['the displayed form', 'K7M4-9QXP'],
    ['lowercase without a hyphen', 'k7m49qxp'],
    ['spaces', ' K7M4 9QXP\n'],
    ['full-width characters', 'Ｋ７ｍ４－９ＱＸＰ'],
    ['a long vowel mark as the hyphen', 'K7M4ー9QXP'],
    ['a zero-width space', 'K7M4\u200b-9QXP'],
    ['a link', 'motta://join/K7M49QXP'],
    ['a link with a hyphen and a query', 'motta://join/k7m4-9qxp?from=line'],
    ['a Japanese message', '招待コード：K7M4-9QXP（2027-05-20まで）'],
    ['a message with a code and a link', 'Join us! Code: K7M4-9QXP\nmotta://join/K7M49QXP.'],
    ['a message with a phone number', 'Code K7M4-9QXP, or call 090-2345-6789'],
  ])('reads %s', (_, text) => {
    expect(parseInvitationCode(text)).toBe('K7M49QXP');
  });

  it.each([
    ['empty text', ''],
    ['7 characters', 'K7M4-9QX'],
    ['9 characters', 'K7M4-9QXPA'],
    ['a character outside the alphabet', 'K7M4-9OXP'],
    ['a truncated link', 'motta://join/K7M49Q'],
    ['a word of 8 letters in a sentence', 'Meet at the theaters today'],
    ['two different codes', 'K7M4-9QXP or ABCD-2345'],
  ])('returns null for %s', (_, text) => {
    expect(parseInvitationCode(text)).toBeNull();
  });
});

describe('formatInvitationCode', () => {
  it.each(['K7M49QXP', 'K7M4-9QXP'])('formats %s as two groups of four', (code) => {
    expect(formatInvitationCode(code)).toBe('K7M4-9QXP');
  });
});
