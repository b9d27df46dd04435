import type { ReactElement } from 'react';
import { ChoiceField, TextField } from '@/components/core';
import { needsStation, OP_NAMES, OP_TYPES, type OpType, readStorageDays } from '@/domain';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import type { OrderValues } from './order-values';

interface YardFieldsProps {
  form: CheckedForm<OrderValues>;
}

const CAPTIONS: Record<OpType, string> = {
  empty_storage: 'You bring it, empty',
  loaded_storage: 'You bring it, loaded',
  pickup_distribute: 'From the station',
  storage_deliver: 'On to the station',
};
const OPERATIONS = OP_TYPES.map((value) => ({
  value,
  label: OP_NAMES[value],
  caption: CAPTIONS[value],
}));

export function YardFields({ form: { field, values } }: YardFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField label="Operation" columns={2} choices={OPERATIONS} {...field('opType')} />
      <TextField
        label="Storage days"
        icon="warehouse"
        inputMode="numeric"
        selectTextOnFocus
        valid={Boolean(readStorageDays(values.storageDays).value)}
        {...field('storageDays')}
      />
      <TextField
        label="Station"
        icon="train"
        optional={!needsStation(values.opType)}
        valid={values.station.trim() !== ''}
        {...field('station')}
      />
    </>
  );
}
