import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useServices } from '@/lib/services';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The one pressable. It is a button unless given another role, and a choice ticks under the finger. */
export function Tappable({
  role = 'button',
  onPress,
  style,
  ...props
}: TappableProps): ReactElement {
  const { device } = useServices();
  return (
    <Pressable
      role={role}
      onPress={() => {
        if (role !== 'button' && role !== 'link') device.haptic('selection');
        onPress();
      }}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(1.06)' },
  pressed: { opacity: 0.7 },
});
