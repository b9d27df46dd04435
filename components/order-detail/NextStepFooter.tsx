import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FooterBar, PillButton, Row } from '@/components/core';
import { type Decision, DecisionSheet } from '@/components/decisions';
import { faultBlock, manages, mustAnswerRepair, nextMilestone, type Order } from '@/domain';
import { useJustMoved } from '@/hooks/useJustMoved';
import { useUnsentRecords } from '@/hooks/useLocalRecords';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useReview } from '@/lib/inbox';
import { useWorkspace } from '@/lib/workspace';
import { describeNextStep, describeUnsentRecord } from './next-step';
import { useOffers } from './useOffers';

interface NextStepFooterProps {
  order: Order;
  onDecided?: () => void;
}

export function NextStepFooter({ order, onDecided }: NextStepFooterProps): ReactElement {
  const { viewer } = useWorkspace();
  const [decision, setDecision] = useState<Decision | null>(null);
  const { offers, blocked } = useOffers(order, (kind) => setDecision({ kind, order }), onDecided);
  const besideInbox = Boolean(onDecided);
  const held = useJustMoved(`${order.status} ${order.quoteAmount}`, besideInbox);
  useShortcuts(
    besideInbox
      ? Object.fromEntries(offers.map(({ shortcut, onPress }) => [shortcut, onPress]))
      : {},
  );

  const [main, ...others] = offers;
  const gateBlock =
    nextMilestone(order) === 'gate_out' && !mustAnswerRepair(viewer, order)
      ? faultBlock(order.faults, 'Gate-out')
      : null;
  const [unsent] = useUnsentRecords(order.id);
  const warning = gateBlock?.message ?? blocked ?? (unsent && describeUnsentRecord(unsent));
  const review = useReview(order);
  const areFlagsPending = order.status === 'submitted' && manages(viewer, order) && !review;
  const line = areFlagsPending
    ? 'Flags for this order have not loaded yet'
    : (warning ?? describeNextStep(order, viewer));

  return (
    <>
      {(line ?? main) && (
        <FooterBar>
          {line && (
            <AppText ink={warning ? 'amber' : 'soft'} centred>
              {line}
            </AppText>
          )}
          {main && (
            <Row wrap>
              {others.reverse().map((offer) => (
                <PillButton
                  key={offer.label}
                  grow
                  size="main"
                  held={held}
                  {...offer}
                  icon={undefined}
                  look="plain"
                />
              ))}
              <View style={styles.main}>
                <PillButton size="main" held={held} {...main} />
              </View>
            </Row>
          )}
        </FooterBar>
      )}
      {decision && (
        <DecisionSheet {...decision} onDecided={onDecided} onClose={() => setDecision(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 6, maxWidth: '100%' },
});
