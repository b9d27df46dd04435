import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { palette } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { paperTheme } from '@/constants/theme';
import { ToastHost } from './ToastHost';

interface LookProviderProps {
  children: ReactNode;
}

const FONTS = {
  'Inter-Regular': { uri: Inter_400Regular, display: FontDisplay.SWAP },
  'Inter-SemiBold': { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  'Inter-Bold': { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page },
};

// Paper's own icon font is left out (see metro.config.js), and the pickers ask for these by its names.
const PAPER_ICONS: Record<string, IconName> = {
  'calendar-blank': 'event',
  'clock-outline': 'schedule',
  'keyboard-outline': 'keyboard',
  'menu-down': 'arrow-drop-down',
  'menu-up': 'arrow-drop-up',
  'pencil-outline': 'edit',
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialIcons
      aria-hidden
      name={PAPER_ICONS[name] ?? (name as IconName)}
      color={color}
      size={size}
    />
  ),
};

export function LookProvider({ children }: LookProviderProps): ReactElement | null {
  const [loaded, failed] = useFonts(FONTS);
  // A phone does not redraw its text when a font arrives, so it waits behind the splash screen.
  const ready = loaded || Boolean(failed) || Platform.OS === 'web';
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={NAVIGATION_THEME}>{children}</ThemeProvider>
      <ToastHost />
      <StatusBar style="light" />
    </PaperProvider>
  );
}
