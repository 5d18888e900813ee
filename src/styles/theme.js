import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { COLORS, FONTS } from './tokens';

export const PAPER_THEME = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.accent,
    onPrimary: COLORS.onAccent,
    background: COLORS.canvas,
    surface: COLORS.panel,
    surfaceVariant: COLORS.control,
    onSurface: COLORS.foreground,
    onSurfaceVariant: COLORS.mutedForeground,
    outline: COLORS.outline,
    error: COLORS.danger,
    backdrop: COLORS.scrim,
    inverseSurface: COLORS.control,
    inverseOnSurface: COLORS.foreground,
    inversePrimary: COLORS.accent,
    elevation: { ...MD3DarkTheme.colors.elevation, level2: COLORS.control, level3: COLORS.card },
  },
};

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.canvas,
    card: COLORS.panel,
    text: COLORS.foreground,
    border: COLORS.divider,
  },
};
