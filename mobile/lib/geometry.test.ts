import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceM,
  getDistanceToPathM,
  isValidCoordinate,
  offsetCoordinate,
} from './geometry';

const ORIGIN = { lat: 42.86, lng: 140.69 };

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceM({ lat: 42, lng: 140 }, { lat: 43, lng: 140 })).toBeCloseTo(111_195, 0);
});

test('a distance across the antimeridian is the short way round', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  { eastM: 0, northM: 100, expected: 'n' },
  { eastM: -10, northM: 100, expected: 'n' },
  { eastM: 100, northM: 100, expected: 'ne' },
  { eastM: 0, northM: -100, expected: 's' },
  { eastM: -100, northM: 0, expected: 'w' },
])('a point $eastM m east and $northM m north lies to the $expected', ({ eastM, northM, expected }) => {
  expect(getCompassPoint(getBearingDegrees(ORIGIN, offsetCoordinate(ORIGIN, eastM, northM)))).toBe(expected);
});

test('the distance to a path is measured to the middle of a segment when that is nearest', () => {
  const path = [offsetCoordinate(ORIGIN, -500, 40), offsetCoordinate(ORIGIN, 500, 40)];
  expect(getDistanceToPathM(ORIGIN, path)).toBeCloseTo(40, 1);
});

test('the distance to a path does not extend a segment past its end', () => {
  const path = [offsetCoordinate(ORIGIN, 30, 40), offsetCoordinate(ORIGIN, 500, 40)];
  expect(getDistanceToPathM(ORIGIN, path)).toBeCloseTo(50, 1);
});

test.each([
  { lat: 91, lng: 140 },
  { lat: 42, lng: -181 },
  { lat: NaN, lng: 140 },
  { lat: 0, lng: 0 },
])('$lat, $lng is not a valid coordinate', (coordinate) => {
  expect(isValidCoordinate(coordinate)).toBe(false);
});
