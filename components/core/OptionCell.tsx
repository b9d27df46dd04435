import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { corner, gap, measure, palette, tint, type Tone, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

export interface OptionCellProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  chosen?: boolean;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  gate?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OptionCell({
  label,
  onPress,
  role = 'button',
  chosen,
  caption,
  icon,
  tone = 'gold',
  gate,
  style,
}: OptionCellProps): ReactElement {
  const ink = chosen ? tone : 'soft';
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.cell,
        gate && styles.gate,
        chosen && [tint(tone), styles.chosen, { borderColor: tones[tone].ink }],
        style,
      ]}
    >
      {icon && <Glyph name={icon} size={24} ink={ink} />}
      <AppText variant="strong" ink={ink} centred>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" ink={chosen ? 'soft' : 'muted'} centred>
          {caption}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.hair,
    padding: gap.ms - 2,
    borderWidth: 1,
    borderRadius: corner.field,
    borderColor: palette.hairlineStrong,
    backgroundColor: palette.wash,
  },
  gate: { minWidth: measure.gateTarget + gap.sm, minHeight: measure.gateTarget },
  // The heavier edge shows the choice to someone who cannot tell the colours apart.
  chosen: { padding: gap.ms - 3, borderWidth: 2 },
});
