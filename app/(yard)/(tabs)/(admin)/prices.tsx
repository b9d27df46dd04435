import type { ReactElement } from 'react';
import { PriceTable } from '@/components/admin';
import { QueryGate, Screen, StaleNotice } from '@/components/core';
import { TabHeader } from '@/components/shell';
import { CONTAINER_TYPES, OP_TYPES } from '@/domain';
import { usePrices } from '@/lib/prices';

export default function PricesRoute(): ReactElement {
  const query = usePrices();
  return (
    <Screen tab>
      <TabHeader
        title="Prices"
        count={query.data && `${query.data.length} of ${CONTAINER_TYPES.length * OP_TYPES.length}`}
        subtitle={query.data ? 'prices set' : 'By type and operation'}
      />
      <QueryGate query={query}>
        {(rules) => (
          <>
            <PriceTable rules={rules} />
            <StaleNotice query={query} />
          </>
        )}
      </QueryGate>
    </Screen>
  );
}
