import type { ReactElement } from 'react';
import { FormSheet, TextField } from '@/components/core';
import { readDisplayName, readForm } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useAccountActions } from '@/lib/people';

interface NameSheetProps {
  name: string;
  onClose: () => void;
}

export function NameSheet({ name, onClose }: NameSheetProps): ReactElement {
  const { update } = useAccountActions();
  const form = useCheckedForm({
    initial: { displayName: name },
    read: ({ displayName }) =>
      readForm<{ displayName: string }>({ displayName: readDisplayName(displayName) }),
    send: (patch) => update(patch).then(onClose),
    done: 'Name saved',
  });
  return (
    <FormSheet title="Change your name" verb="Save name" form={form} onClose={onClose}>
      <TextField
        label="Name"
        icon="person-outline"
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
    </FormSheet>
  );
}
