import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Disc, Panel, Row } from '@/components/core';
import { gap, palette, tones } from '@/constants/design';
import { isUnderway, MILESTONE_NAMES, type Order, sequenceOf, takesDrivers } from '@/domain';

interface StageStripProps {
  order: Order;
}

function stagesOf(order: Order): { name: string; done: boolean }[] {
  const agreed = takesDrivers(order);
  const agreeing =
    order.kind === 'yard'
      ? [{ name: 'Accept', done: agreed }]
      : [
          { name: 'Quote', done: order.status !== 'submitted' },
          { name: 'Confirm', done: agreed },
        ];
  const moves = sequenceOf(order).map((type, step) => ({
    name: MILESTONE_NAMES[type],
    done: step < order.stepsDone,
  }));
  return [...agreeing, { name: 'Assign', done: isUnderway(order) }, ...moves];
}

/** The stages of an open order: mint done, gold current, grey later. */
export function StageStrip({ order }: StageStripProps): ReactElement {
  const stages = stagesOf(order);
  const current = stages.findIndex(({ done }) => !done);
  const link = (to: number): ReactElement => (
    <View
      style={[
        styles.link,
        to <= current && styles.travelled,
        (to === 0 || to === stages.length) && styles.none,
      ]}
    />
  );

  return (
    <Panel
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${stages.length}: ${stages[current]?.name}`}
      style={styles.strip}
    >
      {stages.map(({ name, done }, index) => {
        const ahead = index === current ? 'gold' : 'grey';
        return (
          <Column key={name} fill gap="xs">
            <Row gap="xs">
              {link(index)}
              <Disc
                size={32}
                tone={done ? 'mint' : ahead}
                icon={done ? 'check' : undefined}
                text={String(index + 1)}
              />
              {link(index + 1)}
            </Row>
            <AppText variant="tag" ink={done ? 'mint' : ahead} centred>
              {name}
            </AppText>
          </Column>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: gap.xs },
  link: { flex: 1, height: 2, backgroundColor: palette.hairlineStrong },
  travelled: { backgroundColor: tones.mint.edge },
  none: { opacity: 0 },
});
