export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Animation durations in milliseconds. */
export const durations = { gauge: 900, progress: 650, segment: 260, toggle: 160 } as const;

/** One family per weight: the file name on Android and the PostScript name on iOS are equal. */
export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  value: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'indigo' | 'violet' | 'points' | 'neutral';

export interface ToneColors {
  /** Has a contrast of at least 4.5 on `tint`, on cards and on the page. */
  text: string;
  tint: string;
  /** For bars and lines only; its contrast is too low for text. */
  graphic: string;
}

export const BAND_TONES = {
  low: 'indigo',
  normal: 'success',
  borderline: 'warning',
  high: 'danger',
} as const satisfies Record<string, Tone>;

export type Band = keyof typeof BAND_TONES;

export type Gradient = readonly [string, string];

const lightColors = {
  page: '#F6F8FB',
  card: '#FFFFFF',
  fill: '#EEF1F6',
  border: '#E4E8EF',
  outline: '#838C9E',
  text: '#0B1220',
  muted: '#5B6475',
  primary: '#006BC2',
  onPrimary: '#FFFFFF',
  thumb: '#FFFFFF',
  backdrop: '#0B1220',
  white: '#FFFFFF',
  ink: '#0B1220',
};

const lightGraphics = {
  mutedBar: '#A6D8FF',
  flame: '#F97316',
  sleepAwake: '#F59E5B',
  sleepRem: '#5BC5F2',
  sleepLight: '#4A8AF4',
  sleepDeep: '#4F46C8',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  graphics: typeof lightGraphics;
  gradients: Record<'brand' | 'welcome' | 'pointsHero' | 'coin', Gradient>;
  /** The `boxShadow` of floating surfaces. */
  shadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    primary: { text: '#006BC2', tint: '#E5F3FF', graphic: '#0099FF' },
    success: { text: '#13753A', tint: '#E6F7EC', graphic: '#34C77B' },
    warning: { text: '#A14A06', tint: '#FFF3DC', graphic: '#F5B23E' },
    danger: { text: '#B91C1C', tint: '#FDECEC', graphic: '#F06565' },
    indigo: { text: '#4338CA', tint: '#ECEBFD', graphic: '#818CF8' },
    violet: { text: '#6130C9', tint: '#F0EAFE', graphic: '#7C4DEB' },
    points: { text: '#92400E', tint: '#FFF4D6', graphic: '#FFC933' },
    neutral: { text: '#3A4354', tint: '#EEF1F6', graphic: '#A9B1C2' },
  },
  graphics: lightGraphics,
  gradients: {
    brand: ['#0099FF', '#1BC5A0'],
    welcome: ['#D8EDFF', '#F6F8FB'],
    pointsHero: ['#0B1220', '#0B3F78'],
    coin: ['#FFE08A', '#FFB800'],
  },
  shadow: '0px 6px 20px rgba(11, 18, 32, 0.12)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    page: '#0B0F18',
    card: '#151B28',
    fill: '#222A3A',
    border: '#252D3E',
    outline: '#727C92',
    text: '#F5F7FF',
    muted: '#A9B1C2',
    primary: '#4DB8FF',
    onPrimary: '#0B1220',
    thumb: '#323B50',
    backdrop: '#000000',
  },
  tones: {
    primary: { text: '#4DB8FF', tint: '#10304B', graphic: '#0099FF' },
    success: { text: '#4ADE80', tint: '#12301F', graphic: '#34C77B' },
    warning: { text: '#FBBF24', tint: '#372A0E', graphic: '#F5B23E' },
    danger: { text: '#FF8A8A', tint: '#3B1A1E', graphic: '#F06565' },
    indigo: { text: '#A5B4FC', tint: '#232650', graphic: '#818CF8' },
    violet: { text: '#C4B0FF', tint: '#2C2150', graphic: '#A384FF' },
    points: { text: '#FFC933', tint: '#372A0E', graphic: '#FFC933' },
    neutral: { text: '#D5DAE6', tint: '#222A3A', graphic: '#5B6475' },
  },
  graphics: { ...lightGraphics, mutedBar: '#1D5480', sleepDeep: '#7A72F0' },
  gradients: {
    ...lightTheme.gradients,
    welcome: ['#0F2B47', '#0B0F18'],
    pointsHero: ['#16233D', '#0B4A8C'],
  },
  shadow: '0px 6px 20px rgba(0, 0, 0, 0.5)',
};
