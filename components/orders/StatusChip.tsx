import type { ReactElement } from 'react';
import { TintChip } from '@/components/core';
import { STATUS_TONES } from '@/constants/signals';
import { type OrderSummary, statusName } from '@/domain';

interface StatusChipProps {
  order: OrderSummary;
}

export function StatusChip({ order }: StatusChipProps): ReactElement {
  return <TintChip label={statusName(order)} tone={STATUS_TONES[order.status]} />;
}
