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
    <Row wrap spread style={styles.row}>
      <Row>
        <Glyph name={icon} size={18} ink="muted" />
        <AppText ink="soft">{label}</AppText>
      </Row>
      <AppText variant="strong" ink={onPress ? 'blue' : 'main'}>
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
  row: {
    minHeight: measure.target,
    alignContent: 'center',
    rowGap: gap.xs,
    paddingVertical: gap.ms,
  },
});
