import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '@/constants/design';

interface ScreenProps {
  /** A tab's bar already keeps it clear of the home bar. */
  tab?: boolean;
  /** Drawn under the status bar too. */
  backdrop?: ReactNode;
  children: ReactNode;
}

const ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

/** The page, clear of the safe areas and the keyboard. */
export function Screen({ tab, backdrop, children }: ScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {backdrop}
      <SafeAreaView edges={tab ? ABOVE_TABS : undefined} style={styles.content}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flex: 1 },
});
