import { buildInviteLink, isRoomCode, normalizeRoomCode, parseInviteLink } from './roomCode';

const SERVER_URL = 'https://yamabiko.test';

describe('normalizeRoomCode', () => {
  it.each([
    ['lower case and a hyphen', 'k7m-4qx'],
    ['spaces', ' K7M 4QX\n'],
    ['full-width characters', 'Ｋ７Ｍ　４ＱＸ'],
    ['the long vowel mark of a Japanese keyboard', 'ｋ７ｍー４ｑｘ'],
    ['an invite link', `${SERVER_URL}/r/K7M4QX?from=chat`],
    ['a whole shared message', `Join my call. Room code: K7M 4QX\n${SERVER_URL}/r/K7M4QX`],
  ])('reads %s', (_description, input) => {
    expect(normalizeRoomCode(input)).toBe('K7M4QX');
  });

  it('reads I, L and O as the digits they resemble', () => {
    expect(normalizeRoomCode('iLoIlO')).toBe('110110');
  });
});

describe('isRoomCode', () => {
  it.each(['', 'K7M4Q', 'K7M4QXX', 'K7M4QU', 'K7M4Q!'])('refuses "%s"', (code) => {
    expect(isRoomCode(code)).toBe(false);
  });
});

describe('parseInviteLink', () => {
  it('returns the code of a link that the app built', () => {
    expect(parseInviteLink(SERVER_URL, buildInviteLink(SERVER_URL, 'K7M4QX'))).toBe('K7M4QX');
  });

  it('returns the code of a link with the app scheme', () => {
    expect(parseInviteLink(SERVER_URL, 'yamabiko://r/K7M4QX')).toBe('K7M4QX');
  });

  it.each([
    ['the same path on another site', 'https://forum.test/r/skiing'],
    ['a host that only starts like ours', `${SERVER_URL}.other.test/r/K7M4QX`],
    ['a code that is too long', `${SERVER_URL}/r/K7M4QXX`],
    ['plain text', 'K7M4QX'],
  ])('returns null for %s', (_description, url) => {
    expect(parseInviteLink(SERVER_URL, url)).toBeNull();
  });
});
