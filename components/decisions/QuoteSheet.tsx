import type { ReactElement } from 'react';
import { AmountField, FormSheet, Panel } from '@/components/core';
import { StopList } from '@/components/orders';
import { readAmount, readForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { orderName } from '@/lib/format';
import { useOrderActions } from '@/lib/order-actions';
import type { DecisionProps } from './decision';

export function QuoteSheet({ order, onDecided, onClose }: DecisionProps): ReactElement {
  const { quote } = useOrderActions();
  const form = useCheckedForm({
    initial: { amount: order.quoteAmount ?? '' },
    read: ({ amount }) => readForm<{ amount: string }>({ amount: readAmount(amount) }),
    send: ({ amount }) => quote(order.id, { amount, expectedStatus: order.status }).then(onDecided),
    done: 'Quote sent',
    detail: orderName(order),
  });

  return (
    <FormSheet
      title="Quote this order"
      subtitle={orderName(order)}
      verb={order.quoteAmount ? 'Send new quote' : 'Accept and send quote'}
      form={form}
      onClose={onClose}
    >
      <Panel>
        <StopList order={order} />
      </Panel>
      <AmountField
        label="Amount"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
    </FormSheet>
  );
}
