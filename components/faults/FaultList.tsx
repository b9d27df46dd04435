import type { ReactElement } from 'react';
import { PillButton, Section } from '@/components/core';
import { isOffered, type Order } from '@/domain';
import { openFaultForm } from '@/lib/navigation';
import { useWorkspace } from '@/lib/workspace';
import { FaultCard } from './FaultCard';

interface FaultListProps {
  order: Order;
}

export function FaultList({ order }: FaultListProps): ReactElement | null {
  const mayRaise = isOffered('raise_fault', order, useWorkspace().viewer);
  const none = order.faults.length === 0;
  if (none && !mayRaise) return null;
  return (
    <Section label="Faults" aside={none ? 'None raised' : undefined}>
      {order.faults.map((fault) => (
        <FaultCard key={fault.id} order={order} fault={fault} />
      ))}
      {mayRaise && (
        <PillButton
          look="plain"
          icon="build"
          label="Raise a fault"
          onPress={() => openFaultForm(order.id)}
        />
      )}
    </Section>
  );
}
