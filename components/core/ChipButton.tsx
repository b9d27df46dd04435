import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, measure } from '@/constants/design';
import { Tappable } from './Tappable';
import { TintChip } from './TintChip';

interface ChipButtonProps extends ComponentProps<typeof TintChip> {
  onPress: () => void;
}

/** Looks like a chip, with a full-sized target around it. */
export function ChipButton({ onPress, ...chip }: ChipButtonProps): ReactElement {
  return (
    <Tappable aria-label={chip.label} onPress={onPress} style={styles.target}>
      <TintChip {...chip} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: measure.target, justifyContent: 'center', borderRadius: corner.field },
});
