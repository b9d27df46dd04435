import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticePanel, PillButton } from '@/components/core';
import { OrderTicket } from '@/components/orders';
import { PendingSyncPill } from '@/components/shell';
import { measure } from '@/constants/design';
import type { Order } from '@/domain';
import { useTurn } from '@/hooks/useTurn';
import { openCapture, openOrder } from '@/lib/navigation';

interface JobCardProps {
  order: Order;
}

export function JobCard({ order }: JobCardProps): ReactElement {
  const turn = useTurn(order);
  const canRecord = turn && !turn.objection;
  const openDetails = (): void => openOrder(order.id);
  const openNextStep = canRecord ? (): void => openCapture(order.id, turn.type) : openDetails;

  return (
    <OrderTicket
      order={order}
      onPress={openNextStep}
      notice={
        <>
          {order.notes ? <NoticePanel tone="blue" icon="sticky-note-2" text={order.notes} /> : null}
          {turn?.waiting && <NoticePanel icon="hourglass-top" text={turn.waiting} />}
        </>
      }
    >
      <PillButton grow look="plain" size="gate" label="Details" onPress={openDetails} />
      {canRecord ? (
        <View style={styles.mainButton}>
          <PillButton size="gate" icon="photo-camera" label={turn.label} onPress={openNextStep} />
        </View>
      ) : (
        <PendingSyncPill orderId={order.id} />
      )}
    </OrderTicket>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 6, flexBasis: measure.cardButton },
});
