import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { corner, gap, lettering, maxFontScale, tint, type Tone, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { Glyph } from './Glyph';

interface TintChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function TintChip({ label, tone, icon }: TintChipProps): ReactElement {
  return (
    <Chip
      compact
      accessibilityRole="text"
      icon={icon && (() => <Glyph name={icon} size={14} ink={tone} />)}
      maxFontSizeMultiplier={maxFontScale.compact}
      style={[styles.chip, tint(tone)]}
      textStyle={[lettering.tag, styles.label, { color: tones[tone].ink }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  // A chip only informs, so a tap on it belongs to whatever it sits on.
  chip: { borderWidth: 1, borderRadius: corner.round, pointerEvents: 'none' },
  label: { minHeight: 0, marginVertical: gap.xs, letterSpacing: 0.2 },
});
