import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corner, glow, palette } from '@/constants/design';

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden style={styles.disc}>
      <Image source={require('@/assets/mark.png')} alt="" style={{ width: size, height: size }} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.round, backgroundColor: palette.cobalt, boxShadow: glow.mainAction },
});
