import type { ReactElement } from 'react';
import { Disc, ListRow, RowPanel, Sheet } from '@/components/core';
import type { OrderSummary } from '@/domain';
import { orderName } from '@/lib/format';

export interface BatchResult {
  order: OrderSummary;
  refusal: string | undefined;
}

interface BatchResultSheetProps {
  results: BatchResult[];
  onClose: () => void;
}

export function BatchResultSheet({ results, onClose }: BatchResultSheetProps): ReactElement {
  const refused = results.filter(({ refusal }) => refusal);
  const accepted = results.filter(({ refusal }) => !refusal);
  return (
    <Sheet
      title={`${accepted.length} of ${results.length} accepted`}
      subtitle="Accepted orders move to Needs driver."
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      <RowPanel>
        {[...refused, ...accepted].map(({ order, refusal }) => (
          <ListRow
            key={order.id}
            lead={
              <Disc size={32} icon={refusal ? 'close' : 'check'} tone={refusal ? 'rose' : 'mint'} />
            }
            title={orderName(order)}
            caption={refusal ?? 'Accepted'}
          />
        ))}
      </RowPanel>
    </Sheet>
  );
}
