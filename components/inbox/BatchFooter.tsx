import { type ReactElement, useState } from 'react';
import { AppText, FooterBar, PillButton, ProblemLine, Row } from '@/components/core';
import { countOf, LIMITS } from '@/domain';
import { useJustMoved } from '@/hooks/useJustMoved';
import { useTask } from '@/hooks/useTask';
import { useOrderActions } from '@/lib/order-actions';
import { type BatchResult, BatchResultSheet } from './BatchResultSheet';
import type { Selection } from './useSelection';

interface BatchFooterProps {
  selection: Selection;
  onDone: () => void;
}

function describe({ orders }: Selection): string {
  const flagged = orders.filter(({ flags }) => flags.length > 0).length;
  if (orders.length === 0) return 'Tap the orders to accept';
  if (orders.length === LIMITS.ordersPerBatch)
    return `${orders.length} selected, the most at one time`;
  return `${orders.length} selected${flagged > 0 ? `, ${flagged} of them flagged` : ''}`;
}

export function BatchFooter({ selection, onDone }: BatchFooterProps): ReactElement {
  const { acceptMany } = useOrderActions();
  const task = useTask();
  const [results, setResults] = useState<BatchResult[] | null>(null);
  const { orders } = selection;
  const appeared = useJustMoved(Math.sign(orders.length));

  async function acceptAll(): Promise<void> {
    const outcomes = await acceptMany(orders.map(({ id }) => id));
    setResults(
      orders.map((order, index) => ({ order, refusal: outcomes[index]?.refusal?.message })),
    );
  }

  return (
    <FooterBar>
      <ProblemLine problem={task.failure} />
      <AppText ink="soft" centred>
        {describe(selection)}
      </AppText>
      <Row wrap>
        <PillButton
          grow
          look="plain"
          label="Select all without flags"
          held={task.busy}
          onPress={() => task.run(selection.tickUnflagged)}
        />
        {orders.length > 0 && (
          <PillButton
            grow
            icon="done-all"
            label={`Accept ${orders.length}`}
            spoken={`Accept ${countOf(orders.length, 'order')}`}
            busy={task.busy}
            held={appeared}
            onPress={() => task.run(acceptAll)}
          />
        )}
      </Row>
      {results && <BatchResultSheet results={results} onClose={onDone} />}
    </FooterBar>
  );
}
