import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, palette, tones } from '@/constants/design';
import { Column } from './Column';
import { Disc } from './Disc';

interface RailStepProps extends ComponentProps<typeof Disc> {
  last: boolean;
  children: ReactNode;
}

/** A disc with its content beside it, joined by a line to the step below. */
export function RailStep({ last, children, ...disc }: RailStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <Column centred>
        <Disc {...disc} />
        {!last && <View style={[styles.line, disc.tone === 'mint' && styles.travelled]} />}
      </Column>
      <Column fill gap="sm" style={!last && styles.spaced}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: gap.ms },
  line: { flex: 1, width: 2, backgroundColor: palette.hairlineStrong },
  travelled: { backgroundColor: tones.mint.edge },
  spaced: { paddingBottom: gap.ms },
});
