export const colours = {
  ground: '#070908',
  card: '#121614',
  raised: '#1C221F',
  line: '#28302C',
  outline: '#66726C',
  ink: '#F1F5F2',
  muted: '#A0ABA5',
  accent: '#3DDC84',
  'accent-deep': '#12B488',
  'accent-wash': '#10271B',
  warning: '#FFC857',
  'warning-wash': '#2A220F',
  danger: '#FF8A80',
  'danger-wash': '#2E1513',
  glass: 'rgba(16, 20, 18, 0.92)',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export const radii = { tile: 12, control: 16, card: 22 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;

export const typeScale = {
  tiny: { size: 11, lineHeight: 14 },
  caption: { size: 13, lineHeight: 18 },
  body: { size: 15, lineHeight: 22 },
  heading: { size: 17, lineHeight: 24 },
  title: { size: 22, lineHeight: 28 },
  display: { size: 30, lineHeight: 36 },
} as const;

export const SCREEN_PADDING = 20;
export const MAX_TEXT_SCALE = 2;

/** Titles start large, so they grow less: a long Dutch word must still fit on one line. */
export const textScaleLimits: Partial<Record<string, number>> = {
  tiny: 1.1,
  heading: 1.8,
  title: 1.45,
  display: 1.2,
};

/** Product marks are drawn as they are printed. */
export const printColours = {
  paper: '#F4F4EF',
  ink: '#141414',
  red: '#D9261C',
  orange: '#F28C1E',
  green: '#17632F',
  lightGreen: '#9BCB5A',
} as const;
