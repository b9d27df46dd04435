import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, gap, glow, measure, palette, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText, colourOf, type Ink } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

type Look = 'filled' | 'gold' | 'plain' | 'danger' | 'link';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  /** `main` and `gate` are for a screen's main action, and glow. */
  size?: 'normal' | 'main' | 'gate';
  icon?: IconName;
  busy?: boolean;
  /** Ignores taps without looking any different, for a moment's guard. */
  held?: boolean;
  grow?: boolean;
  /** What a screen reader says, where the label alone would not tell one button from the next. */
  spoken?: string;
}

const INKS: Record<Look, Ink> = {
  filled: 'onFill',
  gold: 'onGold',
  plain: 'main',
  danger: 'onFill',
  link: 'blue',
};
const HEIGHTS = { normal: measure.target, main: measure.field, gate: measure.gateTarget };

export function PillButton({
  label,
  onPress,
  look = 'filled',
  size = 'normal',
  icon,
  busy,
  held,
  grow,
  spoken,
}: PillButtonProps): ReactElement {
  const ink = INKS[look];
  return (
    <Tappable
      onPress={onPress}
      disabled={busy || held}
      aria-label={spoken ?? label}
      aria-busy={busy}
      style={[
        styles.button,
        styles[look],
        { minHeight: HEIGHTS[size] },
        look === 'filled' && size !== 'normal' && styles.glowing,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colourOf(ink)} />
      ) : (
        icon && <Glyph name={icon} ink={ink} />
      )}
      <AppText variant={size === 'normal' ? 'strong' : 'subheading'} ink={ink} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.round,
  },
  filled: { backgroundColor: palette.cobalt },
  plain: {
    backgroundColor: palette.washStrong,
    borderWidth: 1,
    borderColor: palette.hairlineStrong,
  },
  danger: { backgroundColor: palette.red },
  gold: { backgroundColor: tones.gold.ink, boxShadow: glow.floating },
  link: { paddingHorizontal: gap.sm },
  glowing: { boxShadow: glow.mainAction },
  grow: { flexGrow: 1 },
});
