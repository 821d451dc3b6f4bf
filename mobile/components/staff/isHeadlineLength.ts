const MAX_HEADLINE_LENGTH = 80;

/** Whether a broadcast's `text` is short enough to be set as a headline. */
export function isHeadlineLength(text: string): boolean {
  return text.length <= MAX_HEADLINE_LENGTH;
}
