import { memo, type ReactElement } from 'react';
import { AppText, Column } from '@/components/core';
import type { Decision } from '@/components/decisions';
import type { InboxOrder } from '@/domain';
import { CardButtons } from './CardButtons';
import { InboxCard } from './InboxCard';
import type { InboxRow } from './rows';

interface InboxListItemProps extends InboxRow {
  isCurrent: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (order: InboxOrder) => void;
  onDecide: (decision: Decision) => void;
  onAccepted: (orderId: string) => void;
}

/** Memoized, so the callbacks must keep their identity between renders. */
export const InboxListItem = memo(function InboxListItem({
  isCurrent,
  isSelected,
  onPress,
  onDecide,
  onAccepted,
  ...row
}: InboxListItemProps): ReactElement {
  const { order, heading } = row;
  return (
    <Column gap="sm">
      {heading && (
        <AppText variant="label" role="heading" ink={heading === 'Overdue' ? 'amber' : 'muted'}>
          {heading}
        </AppText>
      )}
      <InboxCard
        order={order}
        current={isCurrent}
        ticked={isSelected}
        onPress={() => onPress(order)}
      >
        {isSelected === undefined && (
          <CardButtons
            row={row}
            onReview={() => onPress(order)}
            onDecide={(kind) => onDecide({ kind, order })}
            onAccepted={() => onAccepted(order.id)}
          />
        )}
      </InboxCard>
    </Column>
  );
});
