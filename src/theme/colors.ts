import { useColorScheme } from 'react-native';

const inBothThemes = {
  accent: '#FFB21E',
  /** Text on the accent and on category fills. */
  ink: '#22102A',
  alarm: '#C4232F',
  onAlarm: '#FFFFFF',
  scrim: 'rgba(14, 6, 18, 0.65)',
};

const dark = {
  ...inBothThemes,
  ground: '#1A0E20',
  surface: '#2C1936',
  raised: '#3E2749',
  line: '#4B3457',
  outline: '#8A7296',
  text: '#FCF4E9',
  quiet: '#C6B3CE',
  accentText: '#FFC14D',
  danger: '#FF9A9A',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  ...inBothThemes,
  ground: '#F4ECF2',
  surface: '#FFFFFF',
  raised: '#E9DCE8',
  line: '#DAC9DB',
  outline: '#8D7896',
  text: '#2A1233',
  quiet: '#654F6F',
  accentText: '#8A4700',
  danger: '#AE1C27',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const useColors = (): Colors => palettes[useScheme()];
