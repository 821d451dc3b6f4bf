export const colors = {
  background: '#0A0D12',
  surface: '#12171F',
  surfaceRaised: '#1A212C',
  card: 'rgba(255, 255, 255, 0.06)',
  control: 'rgba(255, 255, 255, 0.09)',
  border: 'rgba(255, 255, 255, 0.13)',
  divider: 'rgba(255, 255, 255, 0.08)',
  track: 'rgba(255, 255, 255, 0.18)',
  /** Backs text and controls that are drawn over a map or the camera. */
  scrim: 'rgba(10, 13, 18, 0.78)',
  text: '#FFFFFF',
  textSecondary: '#B4BFCE',
  onAccent: '#0A0D12',
  primary: '#7DD3FC',
  switchOn: '#38A8E8',
  transmitting: '#FF8A5C',
  success: '#4ADE9B',
  warning: '#FBC94D',
  error: '#FF7185',
  recording: '#D92D43',
  inactive: '#8793A3',
} as const;

export type ColorName = keyof typeof colors;

/** The colours that carry a state. */
export type Tone = 'neutral' | 'primary' | 'transmitting' | 'success' | 'warning' | 'error';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

export function getToneColor(tone: Tone): string {
  return colors[getToneColorName(tone)];
}

/** Returns the `#RRGGBB` colour `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** In the order 0–5, 5–15, 15–30 and 30+ cm. */
export const powderBandColors = ['#3B5B8C', '#38BDF8', '#A78BFA', '#FF7AC6'] as const;

/** For other members; the local member is always `colors.primary`. */
export const memberColors = [
  '#C4A5FF',
  '#FBC94D',
  '#FF9ECF',
  '#6EE7C8',
  '#FDBA8C',
  '#BEF264',
  '#A5B4FC',
  '#FDA4AF',
  '#E7D8B8',
  '#F0ABFC',
  '#E2E8F0',
] as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 20,
} as const;

export const radii = { small: 10, field: 16, card: 18, sheet: 28, pill: 999 } as const;

export const touchTargets = { minimum: 48, primary: 56, callControl: 64 } as const;

export const springConfig = { damping: 22, stiffness: 340, mass: 0.7 } as const;

export const fontWeights = {
  regular: { family: 'MonaSans_400Regular', systemWeight: '400' },
  semibold: { family: 'MonaSans_600SemiBold', systemWeight: '600' },
  bold: { family: 'MonaSans_700Bold', systemWeight: '700' },
  extrabold: { family: 'MonaSans_800ExtraBold', systemWeight: '800' },
} as const;

export type FontWeight = keyof typeof fontWeights;

export interface TextVariantStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  tracking: number;
  /** Headlines grow less than body text, as they do in the platforms' own type scales. */
  maxScale: number;
}

export const textVariants = {
  display: { size: 44, lineHeight: 52, weight: 'extrabold', tracking: -1.5, maxScale: 1.15 },
  title: { size: 32, lineHeight: 40, weight: 'extrabold', tracking: -1, maxScale: 1.25 },
  headline: { size: 24, lineHeight: 30, weight: 'extrabold', tracking: -0.6, maxScale: 1.5 },
  subheadline: { size: 19, lineHeight: 25, weight: 'extrabold', tracking: -0.3, maxScale: 1.7 },
  bodyLarge: { size: 17, lineHeight: 24, weight: 'regular', tracking: 0, maxScale: 2 },
  body: { size: 15, lineHeight: 21, weight: 'regular', tracking: 0, maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', tracking: 0, maxScale: 2 },
  footnote: { size: 12, lineHeight: 16, weight: 'regular', tracking: 0, maxScale: 2 },
  label: { size: 12, lineHeight: 16, weight: 'bold', tracking: 1.2, maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;
