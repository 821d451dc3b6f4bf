import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type StaffRole = 'guide' | 'mc';

export const FEATURE_APPEARANCES = {
  guide: { icon: 'flag', tone: 'primary' },
  mc: { icon: 'megaphone', tone: 'transmitting' },
} as const satisfies Record<StaffRole, { icon: IconName; tone: Tone }>;
