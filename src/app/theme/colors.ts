export const lightColors = {
  background: '#F3F8F8',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#E9F1F1',
  surfaceSelected: '#FFFFFF',
  border: '#DCE6E7',
  borderStrong: '#7A928A',
  textPrimary: '#0D1E19',
  textSecondary: '#556C64',
  textAccent: '#0F6F50',
  primary: '#12865F',
  primaryMuted: '#E0F4EB',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E6F9EF',
  onPrimaryOverlay: 'rgba(4, 36, 26, 0.32)',
  accent: '#FFC21A',
  onAccent: '#0D1E19',
  warning: '#8A5E00',
  warningMuted: '#FFF3D1',
  error: '#C21F1F',
  errorMuted: '#FDECEC',
  errorSolid: '#DC2626',
  info: '#1663B0',
  infoMuted: '#E5F0FC',
  scrim: 'rgba(13, 30, 25, 0.55)',
  photoOverlay: 'rgba(13, 30, 25, 0.62)',
  shadow: '#0D1E19',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#081C16',
  surface: '#0F211B',
  surfaceRaised: '#152D24',
  surfaceMuted: '#1C392E',
  surfaceSelected: '#2B5041',
  border: '#27493B',
  borderStrong: '#648578',
  textPrimary: '#F4F9F9',
  textSecondary: '#9DB5AC',
  textAccent: '#4FD39B',
  primaryMuted: '#17402F',
  warning: '#FFC21A',
  warningMuted: '#3A3A18',
  error: '#FC9090',
  errorMuted: '#3F2422',
  info: '#7DBDFF',
  infoMuted: '#16364A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '#000000',
};

export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'textAccent', background: 'primaryMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  error: { foreground: 'error', background: 'errorMuted' },
  info: { foreground: 'info', background: 'infoMuted' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof toneColors;

/** Illustration colours, identical in both themes. */
export const artworkColors = {
  white: '#FFFFFF',
  ink: '#0D1E19',
  mint: '#AAEACB',
  greenLight: '#2BBE82',
  green: '#12865F',
  greenDark: '#0C4A38',
  lime: '#A5DB4B',
  cream: '#FFF4DC',
  corn: '#FBDD94',
  toast: '#DDA04B',
  marigold: '#FFC21A',
  orange: '#F59211',
  tomato: '#F0533C',
  clayLight: '#E67E45',
  clay: '#B94F26',
  clayDark: '#7E3118',
  ironLight: '#566B65',
  iron: '#2C3D38',
};
