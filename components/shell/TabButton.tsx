import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, FontScaleLimit, Glyph, Tappable } from '@/components/core';
import { corner, gap, measure, tones } from '@/constants/design';
import type { IconName } from '@/constants/signals';

interface TabButtonProps {
  label: string;
  icon: IconName;
  count: number;
  current: boolean;
  desk: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  count,
  current,
  desk,
  onPress,
}: TabButtonProps): ReactElement {
  const ink = current ? 'gold' : 'soft';
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      onPress={onPress}
      style={desk ? [styles.beside, current && styles.selected] : styles.below}
    >
      <View style={!desk && [styles.well, current && styles.selected]}>
        <Glyph name={icon} size={24} ink={ink} />
      </View>
      <FontScaleLimit>
        <AppText variant={desk ? 'strong' : 'tag'} ink={ink} fill={desk}>
          {label}
        </AppText>
      </FontScaleLimit>
      <View style={!desk && styles.badge}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  below: { flex: 1, alignItems: 'center', gap: gap.hair, paddingVertical: 6 },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.ms,
    minHeight: measure.target,
    paddingHorizontal: gap.ms,
    borderRadius: corner.field,
  },
  well: { paddingHorizontal: gap.md, paddingVertical: gap.hair, borderRadius: corner.field },
  selected: { backgroundColor: tones.gold.fill },
  badge: { position: 'absolute', top: gap.hair, left: '50%', marginLeft: gap.ms },
});
