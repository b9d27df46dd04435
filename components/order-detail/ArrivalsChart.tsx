import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Panel, Row, Section } from '@/components/core';
import { corner, gap, palette, tones } from '@/constants/design';
import { countOf, type Order } from '@/domain';
import { useReview } from '@/lib/inbox';

interface ArrivalsChartProps {
  order: Order;
}

const TALLEST_BAR = 56;
const TICKS = [0, 6, 12, 18];

function hourName(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** How busy the gate is in each hour of this order's day. */
export function ArrivalsChart({ order }: ArrivalsChartProps): ReactElement | null {
  const review = useReview(order);
  if (!review) return null;
  const { arrivalsByHour, plannedHour } = review;
  const busiest = Math.max(...arrivalsByHour, 3);
  const total = arrivalsByHour.reduce((sum, count) => sum + count, 0);
  const others = Math.max(0, (arrivalsByHour[plannedHour] ?? 0) - 1);
  const company =
    others === 0
      ? 'No other order is'
      : `${countOf(others, 'other order')} ${others === 1 ? 'is' : 'are'}`;
  const spoken = arrivalsByHour.flatMap((count, hour) =>
    count > 0 ? `${count} at ${hourName(hour)}` : [],
  );

  return (
    <Section label="Arrivals that day" aside={`${total} planned · yard time`}>
      <Panel>
        <AppText>
          {company} planned in the{' '}
          <AppText variant="strong" ink="gold">
            {hourName(plannedHour)}
          </AppText>{' '}
          hour.
        </AppText>
        <Column
          gap="xs"
          accessible
          role="img"
          aria-label={`Arrivals by hour: ${spoken.join(', ')}`}
        >
          <View style={styles.bars}>
            {arrivalsByHour.map((count, hour) => (
              <View key={hour} style={styles.slot}>
                {hour === plannedHour && (
                  <AppText variant="tag" ink="gold" centred style={styles.count}>
                    {count}
                  </AppText>
                )}
                <View
                  style={[
                    styles.bar,
                    { height: Math.max(2, (count / busiest) * TALLEST_BAR) },
                    count > 0 && styles.busy,
                    hour === plannedHour && styles.own,
                  ]}
                />
              </View>
            ))}
          </View>
          <Row gap="hair">
            {TICKS.map((hour) => (
              <AppText key={hour} variant="caption" ink="muted" fill>
                {hourName(hour)}
              </AppText>
            ))}
          </Row>
        </Column>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: gap.hair, minHeight: TALLEST_BAR },
  slot: { flex: 1 },
  count: { alignSelf: 'center', width: gap.xl },
  bar: {
    borderTopLeftRadius: corner.bar,
    borderTopRightRadius: corner.bar,
    backgroundColor: palette.hairlineStrong,
  },
  busy: { backgroundColor: palette.cobalt },
  own: { backgroundColor: tones.gold.ink },
});
