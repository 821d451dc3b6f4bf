import appManifest from '../../mobile/package.json';
import { createPackageNotice, findPackagesWithoutNotice, listPackageNotices } from './packageNotices';
import transitiveManifest from './transitivePackages.json';

describe('listPackageNotices', () => {
  it('has one notice for each package of both manifests', () => {
    const expected = [appManifest, transitiveManifest].flatMap(({ dependencies }) => Object.keys(dependencies));

    const actual = listPackageNotices().map(({ name }) => name);

    expect(actual.toSorted()).toEqual([...new Set(expected)].toSorted());
  });

  it('finds only licences that ask for no more than a notice', () => {
    const permissiveIds = ['MIT', 'ISC', 'BSD-2-Clause', 'BSD-3-Clause', 'Apache-2.0', 'OFL-1.1'];

    const spdxIds = listPackageNotices().flatMap(({ spdxId }) => spdxId.split(' AND '));

    expect(spdxIds.filter((spdxId) => !permissiveIds.includes(spdxId))).toEqual([]);
  });
});

describe('createPackageNotice', () => {
  it('uses the licence file of the package', () => {
    const notice = createPackageNotice({ name: 'example', type: 'MIT', author: 'Author', content: 'Own terms' });

    expect(notice.paragraphs).toEqual(['Own terms']);
  });

  it('credits the author in the standard text when the licence file is missing', () => {
    const notice = createPackageNotice({ name: 'example', type: 'MIT', author: 'Author <author@example.com>' });

    expect(notice.paragraphs.slice(0, 2)).toEqual(['MIT License', 'Copyright (c) Author']);
  });

  it.each([
    ['owner/example', 'https://github.com/owner/example'],
    ['https://example.com/source', 'https://example.com/source'],
  ])('links the repository %s to %s', (url, expected) => {
    expect(createPackageNotice({ name: 'example', type: 'MIT', content: 'Own terms', url }).url).toBe(expected);
  });

  it('rejects a package with no licence file and no author', () => {
    expect(() => createPackageNotice({ name: 'example', type: 'MIT' })).toThrow('example has no licence file');
  });

  it('rejects a package that declares no licence', () => {
    expect(() => createPackageNotice({ name: 'example', content: 'Own terms' })).toThrow('example has no "license"');
  });
});

describe('findPackagesWithoutNotice', () => {
  it.each([
    ['/mobile/index.ts', []],
    ['/node_modules/react/index.js', []],
    ['/node_modules/@example/unlisted/index.js', ['@example/unlisted']],
    ['/node_modules/react/node_modules/unlisted/index.js', ['unlisted']],
  ])('returns for %s the names %j', (filePath, expected) => {
    expect(findPackagesWithoutNotice([filePath])).toEqual(expected);
  });
});
