import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, tint, type Tone, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface DiscProps {
  tone?: Tone;
  size?: number;
  icon?: IconName;
  text?: string;
  /** A rounded square in place of a circle. */
  tile?: boolean;
  /** Filled with the tone's full colour instead of its tint. */
  solid?: boolean;
}

function getTextVariant(text: string, size: number): 'heading' | 'subheading' | 'tag' {
  if (size > 56) return 'heading';
  return size > 40 && text.length <= 2 ? 'subheading' : 'tag';
}

export function Disc({
  tone = 'gold',
  size = 44,
  icon,
  text = '',
  tile,
  solid,
}: DiscProps): ReactElement {
  const ink = solid ? 'onGold' : tone;
  return (
    <View
      style={[
        styles.disc,
        tint(tone),
        { width: size, height: size },
        tile && styles.tile,
        solid && { backgroundColor: tones[tone].ink },
      ]}
    >
      {icon ? (
        <Glyph name={icon} size={Math.round(size * 0.52)} ink={ink} />
      ) : (
        <AppText variant={getTextVariant(text, size)} ink={ink} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: corner.round,
  },
  tile: { borderWidth: 1, borderRadius: corner.field },
});
