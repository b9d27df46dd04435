import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap, palette, tint, type Tone } from '@/constants/design';

interface PanelProps extends ViewProps {
  tone?: Tone;
}

export function Panel({ tone, style, ...props }: PanelProps): ReactElement {
  return <View style={[styles.panel, tone && tint(tone), style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: gap.ms,
    padding: gap.md,
    borderWidth: 1,
    borderRadius: corner.panel,
    borderColor: palette.hairline,
    backgroundColor: palette.wash,
  },
});
