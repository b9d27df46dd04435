import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, type Tone, tones } from '@/constants/design';
import { formatBadge } from '@/lib/format';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';

interface CountBadgeProps {
  count: number;
  tone?: Tone;
}

export function CountBadge({ count, tone = 'gold' }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].ink }]}>
      <FontScaleLimit>
        <AppText variant="tag" ink="onGold" centred numberOfLines={1}>
          {formatBadge(count)}
        </AppText>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: gap.xs,
    paddingVertical: 1,
    borderRadius: corner.round,
  },
});
