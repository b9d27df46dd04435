import type { ComponentProps, ReactElement } from 'react';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { Sheet } from './Sheet';

interface FormSheetProps extends Omit<
  ComponentProps<typeof Sheet>,
  'action' | 'failure' | 'isDirty'
> {
  form: Pick<CheckedForm<unknown>, 'submit' | 'busy' | 'failure' | 'isDirty'>;
  verb: string;
  danger?: boolean;
}

export function FormSheet({ form, verb, danger, ...sheet }: FormSheetProps): ReactElement {
  const look = danger ? 'danger' : 'filled';
  return (
    <Sheet
      {...sheet}
      failure={form.failure}
      isDirty={form.isDirty}
      action={{ label: verb, look, busy: form.busy, onPress: form.submit }}
    />
  );
}
