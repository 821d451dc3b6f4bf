export const ROOM_CODE_LENGTH = 6;

const APP_LINK_PREFIX = 'yamabiko://';
const CROCKFORD_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{6}$/;
const INVITE_LINK_PATTERN = /(?:https?:\/\/[^\s/]+\/|yamabiko:\/\/+)r\/([0-9a-z-]+)/i;
/** Includes the dashes and the long vowel mark that a Japanese keyboard types for a hyphen. */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30FC]/g;

export function isRoomCode(code: string): boolean {
  return CROCKFORD_CODE_PATTERN.test(code);
}

/** Reads typed or pasted `input` as a code, which may still be incomplete or invalid. */
export function normalizeRoomCode(input: string): string {
  const text = input.normalize('NFKC');
  return (INVITE_LINK_PATTERN.exec(text)?.[1] ?? text)
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/r/${code}`;
}

/** Returns the code in `url`, or null when it is not an invite to a room on `serverUrl`. */
export function parseInviteLink(serverUrl: string, url: string): string | null {
  const isOwnLink = url.startsWith(buildInviteLink(serverUrl, '')) || url.startsWith(APP_LINK_PREFIX);
  const code = normalizeRoomCode(url);
  return isOwnLink && isRoomCode(code) ? code : null;
}
