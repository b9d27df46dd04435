import type { ComponentProps, ReactElement } from 'react';
import { formatAmount, readAmount } from '@/domain';
import { useYard } from '@/lib/yard';
import { TextField } from './TextField';

/** Says under the field how what was typed has been understood. */
export function AmountField({ hint, ...field }: ComponentProps<typeof TextField>): ReactElement {
  const { currency } = useYard();
  const amount = readAmount(field.value).value;
  return (
    <TextField
      icon="payments"
      inputMode="decimal"
      placeholder={`0.00 ${currency}`}
      valid={Boolean(amount)}
      hint={amount ? formatAmount(amount, currency) : (hint ?? `In ${currency}.`)}
      {...field}
    />
  );
}
