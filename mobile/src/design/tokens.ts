export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 24, pill: 999 } as const;
export const SIZE = {
  touchTarget: 44,
  button: 48,
  field: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const FONTS = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  figure: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  transcript: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

/** System text size is followed up to 200%. */
export const MAX_FONT_SCALE = 2;

/** As in the systems' own type scales, styles that are already large grow less. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.4,
  transcript: 1.4,
  heading: 1.6,
  cardTitle: 1.8,
};

const SHARED_COLORS = {
  onHero: '#FFFFFF',
  onHeroMuted: '#D3ECEF',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  onHeroInverse: '#064E59',
  spokenWord: '#052C33',
  spokenWordTint: '#FFD9B8',
  scrim: 'rgba(4, 18, 21, 0.55)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F2F7F8',
  surface: '#FFFFFF',
  border: '#E0EAEC',
  fieldBorder: '#C3D3D6',
  text: '#0C2429',
  textMuted: '#52666B',
  primary: '#0A7280',
  onPrimary: '#FFFFFF',
  primarySoft: '#DDF1F3',
  heroStart: '#064E59',
  heroEnd: '#0A7280',
  protein: '#E4643F',
  proteinTint: '#FBE7E1',
  fibre: '#3A9D62',
  fibreTint: '#E1F0E7',
  water: '#3190E3',
  waterTint: '#DFEEFB',
  gentle: '#5A44AE',
  gentleTint: '#EEEAFB',
  full: '#855600',
  fullTint: '#FCF0D4',
  danger: '#B92B27',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE9E7',
  inverseSurface: '#0C2429',
  onInverse: '#FFFFFF',
  inversePrimary: '#5FD0DC',
};
export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#07171B',
  surface: '#10262C',
  border: '#1F3B42',
  fieldBorder: '#33535B',
  text: '#EAF4F5',
  textMuted: '#96AFB4',
  primary: '#5FD0DC',
  onPrimary: '#07171B',
  primarySoft: '#143A42',
  heroStart: '#073A43',
  heroEnd: '#0A5560',
  protein: '#FF9070',
  proteinTint: '#373536',
  fibre: '#62CC8C',
  fibreTint: '#1C4039',
  water: '#6BB8FA',
  waterTint: '#1E3C4C',
  gentle: '#C3B5FA',
  gentleTint: '#2A2550',
  full: '#F5C869',
  fullTint: '#3A2F12',
  danger: '#FF9A91',
  onDanger: '#2B0705',
  dangerTint: '#40201F',
  inverseSurface: '#EAF4F5',
  onInverse: '#07171B',
  inversePrimary: '#0A6874',
};

/** A foreground colour with the tint that it sits on. */
export const TONES = {
  primary: { color: 'primary', tint: 'primarySoft' },
  neutral: { color: 'textMuted', tint: 'background' },
  protein: { color: 'protein', tint: 'proteinTint' },
  fibre: { color: 'fibre', tint: 'fibreTint' },
  water: { color: 'water', tint: 'waterTint' },
  gentle: { color: 'gentle', tint: 'gentleTint' },
  full: { color: 'full', tint: 'fullTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;
/** The tones whose colour has the contrast that text needs. */
export type TextTone = Exclude<Tone, 'protein' | 'fibre' | 'water'>;
