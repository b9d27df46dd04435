import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, measure, palette } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { CountBadge } from './CountBadge';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  bare?: boolean;
  held?: boolean;
  size?: number;
}

export function RoundButton({
  icon,
  label,
  onPress,
  count = 0,
  bare,
  held,
  size = measure.target,
}: RoundButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={held}
      style={[styles.button, { width: size, height: size }, !bare && styles.washed]}
    >
      <Glyph name={icon} size={22} ink={bare ? 'soft' : 'main'} />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  washed: { backgroundColor: palette.wash, borderWidth: 1, borderColor: palette.hairlineStrong },
  badge: { position: 'absolute', top: -3, right: -3 },
});
