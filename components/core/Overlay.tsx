import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap, maxFontScale, measure, palette } from '@/constants/design';
import { MaxFontScaleContext } from '@/hooks/useFontScale';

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
  const isAtBottom = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, styles[placement], { paddingTop: top + gap.lg }]}
      >
        <View
          style={[
            styles.body,
            { maxWidth: width },
            isAtBottom ? { paddingBottom: bottom } : styles.raised,
          ]}
        >
          {/* Behind the content and not around it: on iOS a Surface would not shrink for the keyboard. */}
          <Surface mode="flat" style={[styles.surface, isAtBottom && styles.footless]}>
            {null}
          </Surface>
          {/* An overlay that a header or footer renders must not inherit its FontScaleLimit. */}
          <MaxFontScaleContext value={maxFontScale.content}>{children}</MaxFontScaleContext>
        </View>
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
  body: { zIndex: 1, width: '100%', flexShrink: 1 },
  raised: { marginBottom: gap.lg },
  surface: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flex: 1,
    borderWidth: 1,
    borderRadius: corner.sheet,
    borderColor: palette.hairline,
  },
  footless: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
