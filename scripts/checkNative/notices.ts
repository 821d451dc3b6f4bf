import assert from 'node:assert/strict';

import { findPackagesWithoutNotice } from '../buildLicenses/packageNotices';

/** Fails unless About has a licence notice for every package that contains one of `filePaths`. */
export function assertPackagesHaveNotices(filePaths: string[]): void {
  const unlistedNames = findPackagesWithoutNotice(filePaths);
  assert(
    unlistedNames.length === 0,
    `add ${unlistedNames.join(', ')} to scripts/buildLicenses/transitivePackages.json`,
  );
}
