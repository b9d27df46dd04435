import type { ReactElement, ReactNode } from 'react';
import { AppText, Column, Disc, FontScaleLimit, Row } from '@/components/core';
import { formatContainerNo, type OrderSummary } from '@/domain';

interface BoxHeadingProps {
  order: Pick<OrderSummary, 'containerNo' | 'containerType' | 'reference'>;
  /** A chip, beside the reference. */
  children?: ReactNode;
}

/** The head of a card: the container's type in a disc, its number, and the order's reference. */
export function BoxHeading({ order, children }: BoxHeadingProps): ReactElement {
  return (
    <Row gap="ms">
      <Disc size={48} text={order.containerType} />
      <Column fill>
        <FontScaleLimit>
          <AppText variant="heading" figures>
            {formatContainerNo(order.containerNo)}
          </AppText>
        </FontScaleLimit>
        <Row wrap spread gap="xs">
          <AppText ink="muted">{order.reference}</AppText>
          {children}
        </Row>
      </Column>
    </Row>
  );
}
