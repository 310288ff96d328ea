export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  card: '#F5F5F5',
  elevated: '#FFFFFF',
  ink: '#2A2A2A',
  secondaryText: '#66666C',
  hairline: '#E8E8EA',
  outline: '#8E8E93',
  accent: '#E4760F',
  accentMuted: '#F4C79E',
  accentText: '#A84E00',
  accentWash: '#FFF1E3',
  /** Accent text on an `ink` background. */
  inverseAccentText: '#FFB066',
  saving: '#17703F',
  savingWash: '#E3F3EA',
  error: '#C0392B',
  errorWash: '#FDF0EE',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  black: '#000000',
  white: '#FFFFFF',
};

type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#1C1C1E',
  card: '#2A2A2C',
  elevated: '#323235',
  ink: '#F2F2F4',
  secondaryText: '#A8A8AE',
  hairline: '#38383A',
  outline: '#7C7C82',
  accent: '#FF9F43',
  accentMuted: '#82552B',
  accentText: '#FFB066',
  accentWash: '#3A2A18',
  inverseAccentText: '#A84E00',
  saving: '#5FD394',
  savingWash: '#1B3527',
  error: '#FF8A80',
  errorWash: '#3D2220',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  black: light.black,
  white: light.white,
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light, dark };
