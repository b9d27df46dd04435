import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/signals';
import { colourOf, type Ink } from './AppText';

interface GlyphProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** An icon, which screen readers skip. Its box holds its place while the font loads. */
export function Glyph({ name, size = 20, ink = 'main' }: GlyphProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colourOf(ink)} />
    </View>
  );
}
