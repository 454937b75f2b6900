import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, type Scheme } from './colors';

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  const inverse = palettes[scheme === 'dark' ? 'light' : 'dark'];
  return {
    ...base,
    roundness: 1.5,
    colors: {
      ...base.colors,
      primary: colors.accentText,
      background: colors.ground,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.quiet,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accentText,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

function navigationTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.ground,
      card: colors.ground,
      text: colors.text,
      border: colors.line,
      notification: colors.accent,
    },
  };
}

export const paperThemes = { dark: paperTheme('dark'), light: paperTheme('light') };
export const navigationThemes = { dark: navigationTheme('dark'), light: navigationTheme('light') };
