import type { OrderSummary } from '@/domain';

export interface DecisionProps {
  /** The order as it stood when the sheet opened, which is what the person is deciding on. */
  order: OrderSummary;
  onDecided: () => void;
  onClose: () => void;
}
