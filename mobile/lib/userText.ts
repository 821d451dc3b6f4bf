import { countGraphemes } from 'unicode-segmenter/grapheme';

export const DISPLAY_NAME_MAX_LENGTH = 20;

/** Control characters, line and paragraph separators, and the characters that set text direction. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]/u;

export type TextProblem = 'empty' | 'tooLong' | 'forbiddenCharacter';

/** Counts as a user does: an emoji sequence is one character. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Applies the server's rules for a line of text that other people see. Surrounding spaces do not count. */
export function findTextProblem(text: string, maxLength: number): TextProblem | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'empty';
  if (FORBIDDEN_CHARACTER_PATTERN.test(trimmedText)) return 'forbiddenCharacter';
  return countCharacters(trimmedText) > maxLength ? 'tooLong' : null;
}
