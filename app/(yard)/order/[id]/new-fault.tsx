import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader, QueryGate, Screen } from '@/components/core';
import { FaultEntry } from '@/components/faults';
import { isOffered } from '@/domain';
import { orderName } from '@/lib/format';
import { orderPath } from '@/lib/navigation';
import { useWholeOrder } from '@/lib/orders';
import { useWorkspace } from '@/lib/workspace';

export default function NewFaultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { viewer } = useWorkspace();
  const query = useWholeOrder(id);
  return (
    <Screen>
      <BackHeader
        title="Raise a fault"
        subtitle={query.data && orderName(query.data)}
        parent={orderPath(id)}
      />
      <QueryGate query={query}>
        {(order) =>
          isOffered('raise_fault', order, viewer) ? (
            <FaultEntry order={order} />
          ) : (
            <Redirect href={orderPath(id)} />
          )
        }
      </QueryGate>
    </Screen>
  );
}
