import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { faces, palette, tones } from './design';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: faces.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    // Paper writes text in its primary colour, and cobalt text would lack contrast.
    primary: tones.blue.ink,
    onPrimary: palette.page,
    primaryContainer: palette.cobalt,
    onPrimaryContainer: palette.onFill,
    secondary: tones.gold.ink,
    tertiary: tones.mint.ink,
    error: tones.rose.ink,
    background: palette.page,
    surface: palette.raisedMore,
    surfaceVariant: palette.raisedMost,
    onBackground: palette.ink,
    onSurface: palette.ink,
    onSurfaceVariant: palette.inkSoft,
    outline: palette.hairlineStrong,
    backdrop: palette.scrim,
    elevation: {
      ...MD3DarkTheme.colors.elevation,
      level1: palette.raised,
      level3: palette.raisedMore,
    },
  },
};
