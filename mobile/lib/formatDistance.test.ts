import { formatDistance } from './formatDistance';

test.each([
  [324, '320 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [35_400, '35 km'],
])('%d m reads "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
