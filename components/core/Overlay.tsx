import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap, measure, palette } from '@/constants/design';

interface OverlayProps {
  title: string;
  onClose: () => void;
  placement: 'bottom' | 'centre';
  width?: number;
  /** Then a stray tap on the scrim only puts the keyboard away, and loses nothing. */
  holdsInput?: boolean;
  children: ReactNode;
}

/** A surface over a scrim. The modal holds the focus, and Escape or Android's Back closes it. */
export function Overlay({
  title,
  onClose,
  placement,
  width = measure.sheet,
  holdsInput,
  children,
}: OverlayProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, styles[placement], { paddingTop: top + gap.lg }]}
      >
        <Surface
          mode="flat"
          style={[
            styles.surface,
            { maxWidth: width },
            placement === 'bottom' ? [styles.sheet, { paddingBottom: bottom }] : styles.dialog,
          ]}
        >
          {children}
        </Surface>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={holdsInput ? Keyboard.dismiss : onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', paddingHorizontal: gap.margin },
  surface: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  sheet: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderBottomWidth: 0,
  },
  dialog: { marginBottom: gap.lg, borderRadius: corner.sheet },
});
