import { formatDuration, getInitial } from './format';

describe('formatDuration', () => {
  it.each([
    [-5, '00:00'],
    [14.9, '00:14'],
    [3599, '59:59'],
    [3600, '1:00:00'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});

describe('getInitial', () => {
  it('upper-cases the first letter', () => {
    expect(getInitial(' skier')).toBe('S');
  });

  it('keeps an emoji sequence whole', () => {
    expect(getInitial('🇯🇵 Team')).toBe('🇯🇵');
  });
});
