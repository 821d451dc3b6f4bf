import generatedNotices from '@/assets/licenses/index.json';

export interface LicenseNotice {
  /** Unique within its group. */
  name: string;
  spdxId: string;
  /** Where the source is. */
  url?: string;
  paragraphs: string[];
}

export const LICENSE_GROUPS = ['components', 'packages'] as const;
export type LicenseGroup = (typeof LICENSE_GROUPS)[number];

/** `npm run build:licenses` writes these at install. `components` are the fonts and native code that npm lacks. */
export const LICENSE_NOTICES: Record<LicenseGroup, LicenseNotice[]> = generatedNotices;
