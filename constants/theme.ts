import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { faces, palette, tones } from './design';

/**
 * Every colour is given, because importing MD3DarkTheme would bundle the whole of Paper:
 * its Babel plugin does not know that name.
 */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  mode: 'adaptive',
  fonts: configureFonts({ config: { fontFamily: faces.regular, fontWeight: 'normal' } }),
  colors: {
    // Paper writes text in its primary colour, and cobalt text would lack contrast.
    primary: tones.blue.ink,
    onPrimary: palette.page,
    primaryContainer: palette.cobalt,
    onPrimaryContainer: palette.onFill,
    secondary: tones.gold.ink,
    onSecondary: palette.page,
    secondaryContainer: palette.raisedMost,
    onSecondaryContainer: palette.ink,
    tertiary: tones.mint.ink,
    onTertiary: palette.page,
    tertiaryContainer: tones.mint.fill,
    onTertiaryContainer: tones.mint.ink,
    error: tones.rose.ink,
    onError: palette.page,
    errorContainer: tones.rose.fill,
    onErrorContainer: tones.rose.ink,
    background: palette.page,
    onBackground: palette.ink,
    surface: palette.raisedMore,
    onSurface: palette.ink,
    surfaceVariant: palette.raisedMost,
    onSurfaceVariant: palette.inkSoft,
    surfaceDisabled: palette.wash,
    onSurfaceDisabled: palette.inkMuted,
    inverseSurface: palette.ink,
    inverseOnSurface: palette.page,
    inversePrimary: palette.cobalt,
    outline: palette.hairlineStrong,
    outlineVariant: palette.hairlineStrong,
    shadow: 'black',
    scrim: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.raised,
      level2: palette.raised,
      level3: palette.raisedMore,
      level4: palette.raisedMore,
      level5: palette.raisedMost,
    },
  },
};
