import { findTextProblem } from './userText';

const FAMILY_EMOJI = '👨‍👩‍👧';

describe('findTextProblem', () => {
  it('accepts text at the limit, not counting surrounding spaces', () => {
    expect(findTextProblem(` ${'あ'.repeat(20)} `, 20)).toBeNull();
  });

  it('counts an emoji sequence as one character', () => {
    expect(findTextProblem(FAMILY_EMOJI.repeat(20), 20)).toBeNull();
  });

  it('refuses one character past the limit', () => {
    expect(findTextProblem('a'.repeat(21), 20)).toBe('tooLong');
  });

  it('treats spaces as empty', () => {
    expect(findTextProblem(' \u3000', 20)).toBe('empty');
  });

  it.each([
    ['a line break', 'a\nb'],
    ['a null', 'a\u0000b'],
    ['a direction override', 'a\u202Eb'],
  ])('refuses %s', (_description, text) => {
    expect(findTextProblem(text, 20)).toBe('forbiddenCharacter');
  });
});
