import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from '@/lib/licenses';

import { REPOSITORY_ROOT } from '../lib/paths';
import { listComponentNotices } from './componentNotices';
import { listPackageNotices } from './packageNotices';

const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'mobile/assets/licenses/index.json');

function sortByName(notices: LicenseNotice[]): LicenseNotice[] {
  return notices.toSorted((first, second) => first.name.localeCompare(second.name, 'en'));
}

// Hermes stores equal strings once, so a paragraph that many licences share adds to the bundle's size only once.
const notices = { components: sortByName(listComponentNotices()), packages: sortByName(listPackageNotices()) };

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
