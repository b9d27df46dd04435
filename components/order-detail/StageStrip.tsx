import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Disc, Panel, Row } from '@/components/core';
import { gap, palette, tones } from '@/constants/design';
import { isUnderway, MILESTONE_NAMES, type Order, sequenceOf, takesDrivers } from '@/domain';
import { useIsLargeText } from '@/hooks/useFontScale';

interface StageStripProps {
  order: Order;
}

function getStages(order: Order): { name: string; done: boolean }[] {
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

/** The stages of an open order. With large text, one summary line replaces the labels. */
export function StageStrip({ order }: StageStripProps): ReactElement {
  const isLargeText = useIsLargeText();
  const stages = getStages(order);
  const currentIndex = stages.findIndex(({ done }) => !done);
  const summary = `Step ${currentIndex + 1} of ${stages.length}: ${stages[currentIndex]?.name}`;
  const renderConnector = (toIndex: number): ReactElement => (
    <View
      style={[
        styles.connector,
        toIndex <= currentIndex && styles.completed,
        (toIndex === 0 || toIndex === stages.length) && styles.hidden,
      ]}
    />
  );

  return (
    <Panel accessible role="img" aria-label={summary} style={styles.panel}>
      <View style={styles.stages}>
        {stages.map(({ name, done }, index) => {
          const isCurrent = index === currentIndex;
          const pendingTone = isCurrent ? 'gold' : 'grey';
          const tone = done ? 'mint' : pendingTone;
          return (
            <Column key={name} fill gap="xs">
              <Row gap="xs">
                {renderConnector(index)}
                <Disc
                  size={32}
                  tone={tone}
                  solid={isCurrent}
                  icon={done ? 'check' : undefined}
                  text={String(index + 1)}
                />
                {renderConnector(index + 1)}
              </Row>
              {!isLargeText && (
                <AppText variant="tag" ink={tone} centred>
                  {name}
                </AppText>
              )}
            </Column>
          );
        })}
      </View>
      {isLargeText && (
        <AppText variant="tag" ink="gold" centred>
          {summary}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: gap.xs },
  stages: { flexDirection: 'row' },
  connector: { flex: 1, height: 2, backgroundColor: palette.hairlineStrong },
  completed: { backgroundColor: tones.mint.edge },
  hidden: { opacity: 0 },
});
