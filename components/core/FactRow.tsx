import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gap, measure } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Tappable } from './Tappable';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

export function FactRow({ icon, label, value, onPress }: FactRowProps): ReactElement {
  const row = (
    <Row style={styles.row}>
      <Glyph name={icon} size={18} ink="muted" />
      <AppText ink="soft" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" ink={onPress ? 'blue' : 'main'} fill style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
  return onPress ? (
    <Tappable role="link" onPress={onPress}>
      {row}
    </Tappable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: { minHeight: measure.target, paddingVertical: gap.sm },
  label: { maxWidth: '50%' },
  value: { textAlign: 'right' },
});
