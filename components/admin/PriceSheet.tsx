import type { ReactElement } from 'react';
import { AmountField, FormSheet, PillButton, ProblemLine } from '@/components/core';
import { OP_NAMES, type Rates, readRates } from '@/domain';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useTask } from '@/hooks/useTask';
import { type PricePair, useSetPrice } from '@/lib/prices';

interface PriceSheetProps {
  pair: PricePair;
  rates: Rates | undefined;
  onClose: () => void;
}

export function PriceSheet({ pair, rates, onClose }: PriceSheetProps): ReactElement {
  const setPrice = useSetPrice();
  const clearing = useTask();
  const form = useCheckedForm({
    initial: { basePrice: rates?.basePrice ?? '', perDayStorage: rates?.perDayStorage ?? '' },
    read: readRates,
    send: (typed) => setPrice(pair, typed).then(onClose),
    done: 'Price saved',
  });
  const clear = (): void =>
    clearing.run(() => setPrice(pair, null).then(onClose), { done: 'Price cleared' });

  return (
    <FormSheet
      title={`${pair.containerType} · ${OP_NAMES[pair.opType]}`}
      subtitle="Orders already placed keep their quote."
      verb="Save price"
      form={form}
      onClose={onClose}
    >
      <AmountField label="Base price" autoFocus {...form.field('basePrice')} />
      <AmountField
        label="Storage per day"
        onSubmitEditing={form.submit}
        {...form.field('perDayStorage')}
      />
      {rates && (
        <PillButton
          look="plain"
          icon="money-off"
          label="Clear this price"
          busy={clearing.busy}
          onPress={clear}
        />
      )}
      <ProblemLine problem={clearing.failure} />
    </FormSheet>
  );
}
