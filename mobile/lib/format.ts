import { format } from 'date-fns/format';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats elapsed or remaining time as `mm:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationS: number): string {
  const totalS = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalS / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalS / 60) % 60)}:${padTwoDigits(totalS % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Formats a time in the phone's time zone as `HH:mm`. */
export function formatClockTime(time: Date | number): string {
  return format(time, 'HH:mm');
}

/** Formats a time in the phone's time zone as `15 Jan 09:30`, or `1月15日 09:30` when `language` is `ja`. */
export function formatDayAndTime(time: Date | number | string, language: string): string {
  return format(time, language === 'ja' ? 'M月d日 HH:mm' : 'd MMM HH:mm');
}

/** Splits a room code into two groups of three, for reading aloud. */
export function formatRoomCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Returns the first character of `name` in upper case; an emoji sequence stays whole. */
export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name.trim());
  return initial.toUpperCase();
}
