import type { ReactElement } from 'react';
import { AppText, FormSheet, TextField } from '@/components/core';
import { type Milestone, readForm, readReason, theMilestone } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useOrderActions } from '@/lib/order-actions';

interface SetAsideSheetProps {
  record: Milestone;
  onClose: () => void;
}

export function SetAsideSheet({ record, onClose }: SetAsideSheetProps): ReactElement {
  const { setAside } = useOrderActions();
  const form = useCheckedForm({
    initial: { reason: '' },
    read: ({ reason }) => readForm<{ reason: string }>({ reason: readReason(reason) }),
    send: ({ reason }) => setAside(record, reason).then(onClose),
    done: 'Record set aside',
  });

  return (
    <FormSheet
      danger
      title={`Set aside ${theMilestone(record.type)}?`}
      verb="Set aside"
      form={form}
      onClose={onClose}
    >
      <AppText ink="soft">
        For a record made in error, such as on the wrong order. The order steps back so that it can
        be recorded again. This one is kept, for managers and the admin only.
      </AppText>
      <TextField multiline label="Reason" {...form.field('reason')} />
    </FormSheet>
  );
}
