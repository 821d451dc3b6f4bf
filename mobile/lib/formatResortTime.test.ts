import { formatResortTime } from './formatResortTime';

const NOW_MS = Date.parse('2027-01-15T10:00:00+09:00');

it('shows only the Japan time of an instant on the same Japanese date', () => {
  expect(formatResortTime('2027-01-14T15:05:00Z', NOW_MS, 'en')).toBe('00:05');
});

it.each([
  ['en', '14 Jan 23:59'],
  ['ja', '1月14日 23:59'],
])('adds the date of another day in language %s', (language, expected) => {
  expect(formatResortTime('2027-01-14T14:59:00Z', NOW_MS, language)).toBe(expected);
});
