import { type ReactElement, useState } from 'react';
import { FormSheet, TextField, TimeField } from '@/components/core';
import { readReleaseForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { now } from '@/lib/clock';
import { orderName } from '@/lib/format';
import { useOrderActions } from '@/lib/order-actions';
import type { DecisionProps } from './decision';

export function ReleaseSheet({ order, onDecided, onClose }: DecisionProps): ReactElement {
  const { release } = useOrderActions();
  const [openedAt] = useState(now);
  const form = useCheckedForm({
    initial: { releasedAt: openedAt, note: '' },
    read: (values) => readReleaseForm(order, values, now()),
    send: (values) => release(order.id, values).then(onDecided),
    done: 'Container released',
    detail: orderName(order),
  });

  return (
    <FormSheet
      title="Release from the yard"
      subtitle={orderName(order)}
      verb="Release"
      form={form}
      onClose={onClose}
    >
      <TimeField label="Left at" {...form.field('releasedAt')} />
      <TextField
        multiline
        optional
        label="Note"
        placeholder="Who collected it, and with which truck"
        {...form.field('note')}
      />
    </FormSheet>
  );
}
