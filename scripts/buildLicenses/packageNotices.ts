import path from 'node:path';

import type * as scanner from '@callstack/licenses/node';

import type { LicenseNotice } from '@/lib/licenses';

import { REPOSITORY_ROOT } from '../lib/paths';
import { formatStandardLicense, readInstalledFile, splitParagraphs } from './licenseText';

// The package exports its scanner as `/node` to ES modules and as its root to CommonJS, which scripts are compiled to.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { scanDependencies }: typeof scanner = require('@callstack/licenses');

/**
 * Three quarters of the app's dependency tree is build tooling that Expo and React Native declare as dependencies, and
 * only bundling tells the two apart. The transitive packages that ship are therefore named in a manifest of their own,
 * which `check:native` compares with the production bundles and the linked modules.
 */
const MANIFEST_PATHS = ['mobile/package.json', 'scripts/buildLicenses/transitivePackages.json'];

/** Packages that are published without a licence file, and an installed file with the same owner and terms. */
const SUBSTITUTE_LICENSE_PATHS: Record<string, string | undefined> = {
  '@expo/ui': 'expo/LICENSE',
  '@react-native/assets-registry': 'react-native/LICENSE',
  '@react-native/js-polyfills': 'react-native/LICENSE',
  '@react-native/normalize-colors': 'react-native/LICENSE',
  '@react-native/virtualized-lists': 'react-native/LICENSE',
  'metro-runtime': 'react-native/LICENSE',
};

const AUTHOR_CONTACT_PATTERN = /\s*[<(].*/;
/** npm reads a `repository` of the form `owner/name` as a GitHub repository. */
const REPOSITORY_BASE_URL = 'https://github.com';

type ScannedPackage = Pick<scanner.Types.License, 'name' | 'type' | 'author' | 'content' | 'url'>;

function getLicenseText({ name, author, content }: ScannedPackage, spdxId: string): string {
  if (content) return content;
  const substitutePath = SUBSTITUTE_LICENSE_PATHS[name];
  if (substitutePath) return readInstalledFile(substitutePath);
  if (!author) throw new Error(`${name} has no licence file and no author; add it to SUBSTITUTE_LICENSE_PATHS`);
  return formatStandardLicense(spdxId, `Copyright (c) ${author.replace(AUTHOR_CONTACT_PATTERN, '')}`);
}

export function createPackageNotice(scannedPackage: ScannedPackage): LicenseNotice {
  const { name, type: spdxId, url: repository } = scannedPackage;
  if (!spdxId) throw new Error(`${name} has no "license" field in its package.json`);
  const url = repository && new URL(repository, REPOSITORY_BASE_URL).href;
  return { name, spdxId, url, paragraphs: splitParagraphs(getLicenseText(scannedPackage, spdxId)) };
}

function scanManifest(manifestPath: string): ScannedPackage[] {
  const licenses = scanDependencies(path.join(REPOSITORY_ROOT, manifestPath), () => ({
    includeTransitiveDependencies: false,
    includeDevDependencies: false,
    includeOptionalDependencies: false,
  }));
  return Object.values(licenses);
}

export function listPackageNotices(): LicenseNotice[] {
  return MANIFEST_PATHS.flatMap(scanManifest).map(createPackageNotice);
}

/** Returns the names of the packages that contain one of `filePaths` and have no notice. */
export function findPackagesWithoutNotice(filePaths: string[]): string[] {
  const listedNames = listPackageNotices().map(({ name }) => name);
  const packageNames = filePaths.flatMap((filePath) => filePath.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? []);
  return [...new Set(packageNames)].filter((name) => !listedNames.includes(name));
}
