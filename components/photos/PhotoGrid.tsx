import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/constants/design';

interface PhotoGridProps {
  children: ReactNode;
}

export function PhotoGrid({ children }: PhotoGridProps): ReactElement | null {
  const tiles = Children.toArray(children).filter(isValidElement);
  if (tiles.length === 0) return null;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -gap.xs },
  cell: { width: '33.33%', padding: gap.xs },
});
