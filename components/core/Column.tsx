import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap as gaps } from '@/constants/design';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  fill?: boolean;
  centred?: boolean;
}

export function Column({
  gap = 'hair',
  fill,
  centred,
  style,
  ...props
}: ColumnProps): ReactElement {
  return (
    <View
      style={[{ gap: gaps[gap] }, fill && styles.fill, centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
});
