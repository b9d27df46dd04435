import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { FactRow, ListRow, RowPanel, Section } from '@/components/core';
import { StatusChip } from '@/components/orders';
import { formatContainerNo, type Order } from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useWording } from '@/hooks/useWording';
import { useReview } from '@/lib/inbox';
import { openOrder } from '@/lib/navigation';

interface CustomerPanelProps {
  order: Order;
}

/** For the manager: how to reach the customer, and what they have ordered before. */
export function CustomerPanel({ order }: CustomerPanelProps): ReactElement | null {
  const review = useReview(order);
  const task = useTask();
  const { time } = useWording();
  if (!review) return null;
  const {
    contact: { email, phone },
    pastOrders,
  } = review;
  const openContactUrl = (url: string): void =>
    task.run(() => openURL(url), { failed: 'No app on this device can open that' });

  return (
    <>
      {(email ?? phone) && (
        <Section label="Contact">
          <RowPanel>
            {email && (
              <FactRow
                icon="mail-outline"
                label="Email"
                value={email}
                onPress={() =>
                  openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
                }
              />
            )}
            {phone && (
              <FactRow
                icon="call"
                label="Phone"
                value={phone}
                onPress={() => openContactUrl(`tel:${phone}`)}
              />
            )}
          </RowPanel>
        </Section>
      )}
      <Section
        label="Their other orders"
        hint={pastOrders.length === 0 ? 'This is their first order.' : null}
      >
        {pastOrders.length > 0 && (
          <RowPanel>
            {pastOrders.map((past) => (
              <ListRow
                key={past.id}
                title={formatContainerNo(past.containerNo)}
                caption={time(past.plannedTime)}
                detail={<StatusChip order={past} />}
                onPress={() => openOrder(past.id)}
              />
            ))}
          </RowPanel>
        )}
      </Section>
    </>
  );
}
