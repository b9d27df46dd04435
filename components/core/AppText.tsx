import { type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { lettering, palette, type Tone, tones } from '@/constants/design';
import { MaxFontScaleContext } from '@/hooks/useFontScale';

export type Ink = Tone | 'main' | 'soft' | 'muted' | 'onFill' | 'onGold';

interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  ink?: Ink;
  centred?: boolean;
  /** Takes the rest of its row, and wraps there. */
  fill?: boolean;
  /** Digits of one width, or a space beside a 1 or a 7 closes up and regroups a container number. */
  figures?: boolean;
}

const PLAIN_INKS = {
  main: palette.ink,
  soft: palette.inkSoft,
  muted: palette.inkMuted,
  onFill: palette.onFill,
  onGold: palette.page,
};

export function colourOf(ink: Ink): string {
  return ink in tones ? tones[ink as Tone].ink : PLAIN_INKS[ink as keyof typeof PLAIN_INKS];
}

export function AppText({
  variant = 'small',
  ink = 'main',
  centred,
  fill,
  figures,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        styles.text,
        lettering[variant],
        { color: colourOf(ink) },
        centred && styles.centred,
        fill && styles.fill,
        figures && styles.figures,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // textAlign keeps right-to-left text on the left margin. minWidth lets a long word wrap in a row.
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
