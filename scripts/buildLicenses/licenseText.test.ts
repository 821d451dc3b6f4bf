import { formatStandardLicense, splitParagraphs } from './licenseText';

describe('formatStandardLicense', () => {
  it.each(['MIT', 'ISC', 'BSD-2-Clause', 'BSD-3-Clause'])('replaces the sample copyright notice of %s', (spdxId) => {
    const text = formatStandardLicense(spdxId, 'Copyright (c) Example Author');

    expect(text.match(/^Copyright.*/gm)).toEqual(['Copyright (c) Example Author']);
  });

  it('puts the copyright notice before a licence that has no sample', () => {
    const text = formatStandardLicense('Apache-2.0', 'Copyright (c) Example Author');

    expect(text).toMatch(/^Copyright \(c\) Example Author\n\nApache License/);
  });

  it('rejects an unknown identifier', () => {
    expect(() => formatStandardLicense('Custom')).toThrow('spdxId "Custom" is not in the SPDX License List');
  });
});

describe('splitParagraphs', () => {
  it.each([
    ['joins wrapped lines', '  one\n  two\n\nthree\n', ['one two', 'three']],
    ['reads CRLF line endings', 'one\r\ntwo\r\n\r\nthree', ['one two', 'three']],
    ['keeps list items on separate lines', '1. one\n   two\n2. three\n* four', ['1. one two\n2. three\n* four']],
    ['keeps copyright notices on separate lines', 'Title\nCopyright 2020 A', ['Title\nCopyright 2020 A']],
    ['removes horizontal rules and heading marks', '# Title\n-----\none', ['Title', 'one']],
  ])('%s', (_description, text, expected) => {
    expect(splitParagraphs(text)).toEqual(expected);
  });
});
