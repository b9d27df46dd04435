import type { ReactElement } from 'react';
import {
  AppText,
  type Choice,
  ChoiceField,
  FooterBar,
  NoticePanel,
  PillButton,
  ProblemLine,
  ScrollBody,
  TextField,
  TimeField,
} from '@/components/core';
import { QuoteFigure } from '@/components/orders';
import {
  checkDigitWarning,
  CONTAINER_TYPES,
  KIND_NAMES,
  MILESTONE_NAMES,
  NO_PRICE,
  type Order,
  type OrderKind,
  readContainerNo,
  sequenceOf,
} from '@/domain';
import { formatYardClock } from '@/lib/format';
import { useYard } from '@/lib/yard';
import { useOrderForm } from './useOrderForm';
import { YardFields } from './YardFields';

interface OrderEntryProps {
  again?: Order;
  onPlaced: (order: Order) => void;
}

const KINDS: Choice<OrderKind>[] = [
  { value: 'yard', label: KIND_NAMES.yard, caption: 'Storage, priced now', icon: 'warehouse' },
  {
    value: 'trucking',
    label: KIND_NAMES.trucking,
    caption: 'Place to place',
    icon: 'local-shipping',
  },
];
const TYPES = CONTAINER_TYPES.map((value) => ({ value, label: value }));
const WITHOUT_QUOTE: Record<OrderKind, string> = {
  yard: 'Choose a type, an operation and days for a quote',
  trucking: 'The transport manager will send you a quote',
};

export function OrderEntry({ again, onPlaced }: OrderEntryProps): ReactElement {
  const { timeZone } = useYard();
  const form = useOrderForm(again, onPlaced);
  const { field, values, quote, unpriced } = form;
  const containerNo = readContainerNo(values.containerNo).value;
  const warning = containerNo && checkDigitWarning(containerNo);
  const [firstMove = 'gate_in'] = sequenceOf({
    opType: values.kind === 'yard' ? (values.opType ?? 'empty_storage') : null,
  });
  const failure = form.failure === NO_PRICE.message ? null : form.failure;

  return (
    <>
      <ScrollBody>
        <ChoiceField label="Service" choices={KINDS} {...field('kind')} />
        <TextField
          label="Container number"
          icon="tag"
          placeholder="MSKU 123456 5"
          autoCapitalize="characters"
          autoCorrect={false}
          valid={Boolean(containerNo) && !warning}
          {...field('containerNo')}
        />
        {warning && (
          <NoticePanel text={`${warning}. Check it against the container. You can still order.`} />
        )}
        <ChoiceField label="Container type" choices={TYPES} {...field('containerType')} />
        {values.kind === 'yard' ? (
          <YardFields form={form} />
        ) : (
          <>
            <TextField
              label="Origin"
              icon="local-shipping"
              valid={values.origin.trim() !== ''}
              {...field('origin')}
            />
            <TextField
              label="Destination"
              icon="place"
              valid={values.destination.trim() !== ''}
              {...field('destination')}
            />
          </>
        )}
        <TimeField
          label={`Planned ${MILESTONE_NAMES[firstMove].toLowerCase()}`}
          hint={formatYardClock(values.plannedTime, timeZone)}
          {...field('plannedTime')}
        />
        <TextField multiline optional label="Notes" {...field('notes')} />
      </ScrollBody>
      <FooterBar>
        {quote && <QuoteFigure {...quote} />}
        {!quote && !unpriced && (
          <AppText ink="soft" centred>
            {WITHOUT_QUOTE[values.kind]}
          </AppText>
        )}
        <ProblemLine problem={unpriced ? NO_PRICE.message : (form.firstProblem ?? failure)} />
        <PillButton
          size="main"
          icon="send"
          label="Submit order"
          busy={form.busy}
          onPress={form.submit}
        />
      </FooterBar>
    </>
  );
}
