import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap as gaps } from '@/constants/design';

interface RowProps extends ViewProps {
  gap?: keyof typeof gaps;
  wrap?: boolean;
  top?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, top, spread, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: gaps[gap] },
        wrap && styles.wrap,
        top && styles.top,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
});
