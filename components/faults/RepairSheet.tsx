import { type ReactElement, useState } from 'react';
import { AppText, FormSheet, TextField } from '@/components/core';
import { type Fault, formatFaultName, readForm, readText } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useWording } from '@/hooks/useWording';
import { useOrderActions } from '@/lib/order-actions';

interface RepairSheetProps {
  fault: Fault;
  answer: 'approved' | 'rejected';
  onClose: () => void;
}

const ANSWERS = {
  approved: {
    verb: 'Approve',
    outcome: 'The container cannot leave the yard until the repair is done.',
  },
  rejected: { verb: 'Reject', outcome: 'The container is left as it is, and nothing is charged.' },
};

export function RepairSheet({ fault, answer, onClose }: RepairSheetProps): ReactElement {
  const { updateFault } = useOrderActions();
  const { money } = useWording();
  const [expectedAmount] = useState(fault.estCost ?? '');
  const { verb, outcome } = ANSWERS[answer];
  const form = useCheckedForm({
    initial: { customerNote: '' },
    read: ({ customerNote }) =>
      readForm<{ customerNote: string }>({ customerNote: readText(customerNote) }),
    send: ({ customerNote }) =>
      updateFault(fault.id, { status: answer, customerNote, expectedAmount }).then(onClose),
    done: `Repair ${answer}`,
  });

  return (
    <FormSheet
      danger={answer === 'rejected'}
      title={`${verb} the repair at ${money(expectedAmount)}?`}
      subtitle={formatFaultName(fault)}
      verb={`${verb} repair`}
      form={form}
      onClose={onClose}
    >
      <AppText ink="soft">{outcome}</AppText>
      <TextField multiline optional label="Note" {...form.field('customerNote')} />
    </FormSheet>
  );
}
