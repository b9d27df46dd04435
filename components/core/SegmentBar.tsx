import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, measure, palette, tint } from '@/constants/design';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentBarProps<Segment extends string> {
  names: Record<Segment, string>;
  counts?: Partial<Record<Segment, number>>;
  value: Segment;
  onChange: (segment: Segment) => void;
}

export function SegmentBar<Segment extends string>({
  names,
  counts,
  value,
  onChange,
}: SegmentBarProps<Segment>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {(Object.keys(names) as Segment[]).map((segment) => (
        <Tappable
          key={segment}
          role="tab"
          aria-selected={segment === value}
          onPress={() => onChange(segment)}
          style={[styles.segment, segment === value && tint('gold')]}
        >
          <AppText variant="strong" ink={segment === value ? 'gold' : 'soft'} centred>
            {names[segment]}
            {counts?.[segment] !== undefined && (
              <AppText ink="soft"> {counts[segment].toLocaleString('en')}</AppText>
            )}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: corner.field, backgroundColor: palette.wash },
  segment: {
    flex: 1,
    minHeight: measure.target,
    justifyContent: 'center',
    paddingHorizontal: gap.xs,
    borderWidth: 1,
    borderRadius: corner.field,
    borderColor: 'transparent',
  },
});
