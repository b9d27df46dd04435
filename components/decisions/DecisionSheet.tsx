import type { ReactElement } from 'react';
import type { OrderSummary } from '@/domain';
import { AssignSheet } from './AssignSheet';
import { CancelDialog } from './CancelDialog';
import { DeclineSheet } from './DeclineSheet';
import { QuoteSheet } from './QuoteSheet';
import { ReleaseSheet } from './ReleaseSheet';

const SHEETS = {
  assign: AssignSheet,
  decline: DeclineSheet,
  quote: QuoteSheet,
  cancel: CancelDialog,
  release: ReleaseSheet,
};

export interface Decision {
  kind: keyof typeof SHEETS;
  order: OrderSummary;
}

interface DecisionSheetProps extends Decision {
  onDecided?: () => void;
  onClose: () => void;
}

export function DecisionSheet({
  kind,
  order,
  onDecided,
  onClose,
}: DecisionSheetProps): ReactElement {
  const Chosen = SHEETS[kind];

  function finish(): void {
    onClose();
    onDecided?.();
  }

  return <Chosen order={order} onDecided={finish} onClose={onClose} />;
}
