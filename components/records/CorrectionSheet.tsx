import { type ReactElement, useState } from 'react';
import { FormSheet, TextField, TimeField } from '@/components/core';
import {
  type CorrectionForm,
  correctableFacts,
  type FormReading,
  type Milestone,
  type Order,
  readCorrectedFacts,
  readReason,
  type RecordFacts,
  theMilestone,
} from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { now } from '@/lib/clock';
import { useOrderActions } from '@/lib/order-actions';
import { ConditionField } from './ConditionField';
import { TagFields } from './TagFields';

interface CorrectionSheetProps {
  order: Order;
  record: Milestone;
  onClose: () => void;
}

/** Only what was changed is sent, so that a colleague's correction made meanwhile is not undone. */
function readChanges(
  order: Order,
  seen: Milestone,
  typed: RecordFacts & { reason: string },
): FormReading<CorrectionForm> {
  const { value: facts, problems } = readCorrectedFacts(order, seen, typed, now());
  if (problems) return { problems };
  const changed = correctableFacts(seen).filter((fact) => facts[fact] !== seen[fact]);
  const reason = readReason(typed.reason);
  if (reason.problem !== undefined) return { problems: { reason: reason.problem } };
  if (changed.length === 0) return { problems: { reason: 'Nothing has been changed yet' } };
  return {
    value: {
      ...Object.fromEntries(changed.map((fact) => [fact, facts[fact]])),
      reason: reason.value,
    },
  };
}

export function CorrectionSheet({ order, record, onClose }: CorrectionSheetProps): ReactElement {
  const { correct } = useOrderActions();
  const [seen] = useState(record);
  const { occurredAt, condition, description, sealNo, truckPlate, yardSlot } = seen;
  const form = useCheckedForm({
    initial: {
      reason: '',
      occurredAt,
      condition,
      description,
      sealNo: sealNo ?? '',
      truckPlate: truckPlate ?? '',
      yardSlot: yardSlot ?? '',
    },
    read: (typed) => readChanges(order, seen, typed),
    send: (changes) => correct(record, changes).then(onClose),
    done: 'Record corrected',
  });

  return (
    <FormSheet
      title={`Correct ${theMilestone(record.type)}`}
      subtitle="The original and its photos stay on the record."
      verb="Save correction"
      form={form}
      onClose={onClose}
    >
      <TextField label="Reason" icon="edit-note" {...form.field('reason')} />
      <TimeField label="Time" {...form.field('occurredAt')} />
      {correctableFacts(record).includes('condition') && (
        <>
          <ConditionField {...form.field('condition')} />
          <TextField multiline label="Description" {...form.field('description')} />
          <TagFields field={form.field} />
        </>
      )}
    </FormSheet>
  );
}
