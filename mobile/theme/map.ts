import { colors } from '@/theme';

export const mapColors = {
  ground: '#0D131C',
  grid: '#C8DAF5',
  skiArea: '#9CC4FF',
  lift: '#DCE4EF',
  mutedRun: colors.text,
  /** Japanese grades are green, red and black; black is drawn grey on the dark ground. */
  runs: { easy: '#3DBE84', intermediate: '#E5606F', advanced: '#8D98A8', unknown: '#56749C' },
} as const;
