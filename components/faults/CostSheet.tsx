import type { ReactElement } from 'react';
import { AmountField, FormSheet } from '@/components/core';
import { type Fault, formatFaultName, readAmount, readForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOrderActions } from '@/lib/order-actions';

interface CostSheetProps {
  fault: Fault;
  onClose: () => void;
}

export const COST_FIELD = {
  label: 'Estimated repair cost',
  hint: 'With a cost, the customer is asked to approve the repair.',
};

/** Gives a fault its cost. A draft can be sent on without one. */
export function CostSheet({ fault, onClose }: CostSheetProps): ReactElement {
  const { updateFault } = useOrderActions();
  const form = useCheckedForm({
    initial: { estCost: fault.estCost ?? '' },
    read: ({ estCost }) =>
      readForm<{ estCost: string | undefined }>({
        estCost: fault.draft && !estCost.trim() ? { value: undefined } : readAmount(estCost),
      }),
    send: ({ estCost }) => updateFault(fault.id, { draft: false, estCost }).then(onClose),
    done: 'Sent to the customer',
  });

  return (
    <FormSheet
      title={fault.draft ? 'Send this fault' : 'Cost of the repair'}
      subtitle={formatFaultName(fault)}
      verb="Send to customer"
      form={form}
      onClose={onClose}
    >
      <AmountField
        {...COST_FIELD}
        autoFocus
        optional={fault.draft}
        onSubmitEditing={form.submit}
        {...form.field('estCost')}
      />
    </FormSheet>
  );
}
