import { format } from 'date-fns/format';

const JST_OFFSET_MS = 9 * 60 * 60_000;

/** Returns `yyyy-MM-dd` and `HH:mm` in Japan, which has no daylight saving time. */
function splitJapanTime(time: string | number): { date: string; clockTime: string } {
  const isoText = new Date(new Date(time).getTime() + JST_OFFSET_MS).toISOString();
  return { date: isoText.slice(0, 10), clockTime: isoText.slice(11, 16) };
}

/** Formats `time` as `HH:mm` in Japan time, preceded by its date when that is not the date of `nowMs`. */
export function formatResortTime(time: string | number, nowMs: number, language: string): string {
  const { date, clockTime } = splitJapanTime(time);
  if (date === splitJapanTime(nowMs).date) return clockTime;
  return `${format(`${date}T12:00`, language.startsWith('ja') ? 'M月d日' : 'd MMM')} ${clockTime}`;
}
