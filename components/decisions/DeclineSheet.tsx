import type { ReactElement } from 'react';
import { ChoiceField, FormSheet, PillButton, TextField, TimeField } from '@/components/core';
import {
  DAY,
  DECLINE_REASONS,
  type Instant,
  readForm,
  readPlannedTime,
  readReason,
  shiftInstant,
} from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { now } from '@/lib/clock';
import { orderName } from '@/lib/format';
import { useOrderActions } from '@/lib/order-actions';
import type { DecisionProps } from './decision';

interface DeclineValues {
  reason: string;
  suggestedTime: Instant | null;
}

const REASONS = DECLINE_REASONS.map((reason) => ({ value: reason, label: reason }));

export function DeclineSheet({ order, onDecided, onClose }: DecisionProps): ReactElement {
  const { decline } = useOrderActions();
  const form = useCheckedForm<DeclineValues, DeclineValues>({
    initial: { reason: '', suggestedTime: null },
    read: ({ reason, suggestedTime }) =>
      readForm<DeclineValues>({
        reason: readReason(reason),
        suggestedTime: suggestedTime ? readPlannedTime(suggestedTime, now()) : { value: null },
      }),
    send: (values) =>
      decline(order.id, { ...values, expectedStatus: order.status }).then(onDecided),
    done: 'Order declined',
    detail: orderName(order),
  });
  const { value: suggested, ...suggestion } = form.field('suggestedTime');
  const dayLater = (): Instant =>
    shiftInstant(order.plannedTime > now() ? order.plannedTime : now(), DAY);

  return (
    <FormSheet
      danger
      title="Decline this order"
      subtitle={orderName(order)}
      verb="Decline order"
      form={form}
      onClose={onClose}
    >
      <ChoiceField
        label="Common reasons"
        columns={2}
        choices={REASONS}
        {...form.field('reason')}
        problem={undefined}
      />
      <TextField
        multiline
        label="Reason"
        hint="The customer will read this."
        {...form.field('reason')}
      />
      {suggested ? (
        <TimeField label="A better time" value={suggested} {...suggestion}>
          <PillButton
            look="link"
            label="Suggest no time"
            onPress={() => suggestion.onChange(null)}
          />
        </TimeField>
      ) : (
        <PillButton
          look="plain"
          icon="more-time"
          label="Suggest a better time"
          onPress={() => suggestion.onChange(dayLater())}
        />
      )}
    </FormSheet>
  );
}
