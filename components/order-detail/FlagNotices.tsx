import type { ReactElement } from 'react';
import { NoticePanel, Section } from '@/components/core';
import { isOpen, type Order } from '@/domain';
import { useReview } from '@/lib/inbox';
import { openOrder } from '@/lib/navigation';

interface FlagNoticesProps {
  order: Order;
}

export function FlagNotices({ order }: FlagNoticesProps): ReactElement | null {
  const flags = useReview(order)?.flags ?? [];
  if (flags.length === 0 || !isOpen(order)) return null;
  return (
    <Section label={order.status === 'submitted' ? 'Before you accept' : 'Flags'}>
      {flags.map(({ kind, text, orderId }) => (
        <NoticePanel
          key={kind}
          icon="flag"
          text={text}
          action={
            orderId
              ? { label: 'Open', spoken: `Open: ${text}`, onPress: () => openOrder(orderId) }
              : undefined
          }
        />
      ))}
    </Section>
  );
}
