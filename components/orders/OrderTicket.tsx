import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Hairline, IconLine, Panel, Row, Tappable } from '@/components/core';
import { corner, gap } from '@/constants/design';
import { type OrderSummary, owns } from '@/domain';
import { useWorkspace } from '@/lib/workspace';
import { BoxHeading } from './BoxHeading';
import { StatusChip } from './StatusChip';
import { StopList } from './StopList';

interface OrderTicketProps {
  order: OrderSummary;
  onPress: () => void;
  notice?: ReactNode;
  /** The foot. */
  children: ReactNode;
}

/** An order's card in a list: head, route and foot. */
export function OrderTicket({ order, onPress, notice, children }: OrderTicketProps): ReactElement {
  const { viewer } = useWorkspace();
  return (
    <Panel role="article" aria-label={order.reference} style={styles.card}>
      <Tappable onPress={onPress} style={styles.body}>
        <BoxHeading order={order}>
          <StatusChip order={order} />
        </BoxHeading>
        <StopList order={order} />
        {!owns(viewer, order) && (
          <IconLine icon="person-outline" text={order.customerName} lines={1} />
        )}
      </Tappable>
      {notice}
      <Hairline />
      <Row wrap spread>
        {children}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.margin, paddingBottom: gap.md, borderRadius: corner.orderCard },
  body: { gap: gap.ms },
});
