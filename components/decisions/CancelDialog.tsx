import type { ReactElement } from 'react';
import { ConsequenceDialog } from '@/components/core';
import { useOrderActions } from '@/lib/order-actions';
import type { DecisionProps } from './decision';

export function CancelDialog({ order, onClose }: DecisionProps): ReactElement {
  const { cancel } = useOrderActions();
  const quoted = order.status === 'quoted';
  return (
    <ConsequenceDialog
      icon="block"
      title={quoted ? 'Reject this quote?' : 'Cancel this order?'}
      consequence={`${order.reference} will be cancelled and the manager told. You can order again later.`}
      verb={quoted ? 'Reject quote' : 'Cancel order'}
      keepVerb="Keep order"
      done="Order cancelled"
      onConfirm={() => cancel(order.id)}
      onClose={onClose}
    />
  );
}
