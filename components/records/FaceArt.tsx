import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ContainerFace } from '@/domain';

interface FaceArtProps {
  face: ContainerFace;
  colour: string;
}

function ribs(count: number): string {
  return Array.from(
    { length: count },
    (_, rib) => `M${((rib + 1) * 100) / (count + 1)} 10V90`,
  ).join('');
}

const LINES: Record<ContainerFace, string> = {
  doors: 'M50 0V100M20 6V94M36 6V94M64 6V94M80 6V94',
  front: ribs(5),
  left: ribs(17),
  right: ribs(17),
  roof: ribs(9),
  floor: 'M3 25H97M3 50H97M3 75H97',
};

/** The ribs, planks or lock rods that make a rectangle read as that face of a container. */
export function FaceArt({ face, colour }: FaceArtProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={LINES[face]} stroke={colour} strokeWidth={1.5} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
}
