import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, measure, palette } from '@/constants/design';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a full-sized target. The stock one is 20 high in a browser. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: measure.target, justifyContent: 'center' },
  track: {
    width: 52,
    padding: gap.xs,
    borderRadius: corner.round,
    backgroundColor: palette.hairlineStrong,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.cobalt },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.onFill },
});
