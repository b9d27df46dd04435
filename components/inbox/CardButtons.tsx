import type { ReactElement } from 'react';
import { PillButton, RoundButton } from '@/components/core';
import type { Decision } from '@/components/decisions';
import { isOffered } from '@/domain';
import { useJustMoved } from '@/hooks/useJustMoved';
import { useTask } from '@/hooks/useTask';
import { orderName } from '@/lib/format';
import { useOrderActions } from '@/lib/order-actions';
import { useWorkspace } from '@/lib/workspace';
import type { InboxRow } from './rows';

interface CardButtonsProps {
  row: InboxRow;
  onReview: () => void;
  onDecide: (kind: Decision['kind']) => void;
  onAccepted: () => void;
}

export function CardButtons({
  row: { order, place },
  onReview,
  onDecide,
  onAccepted,
}: CardButtonsProps): ReactElement {
  const { viewer } = useWorkspace();
  const { accept } = useOrderActions();
  const task = useTask();
  const held = useJustMoved(place);
  const outcome = { done: 'Order accepted', detail: orderName(order), failed: 'Not accepted' };

  if (isOffered('assign', order, viewer)) {
    return (
      <PillButton icon="person-add" label="Assign" held={held} onPress={() => onDecide('assign')} />
    );
  }
  if (order.flags.length > 0) {
    return (
      <PillButton look="plain" icon="outlined-flag" label="Review" held={held} onPress={onReview} />
    );
  }
  if (isOffered('quote', order, viewer))
    return (
      <PillButton
        icon="request-quote"
        label="Quote"
        held={held}
        onPress={() => onDecide('quote')}
      />
    );
  return (
    <>
      <RoundButton
        icon="person-add"
        label="Accept with a driver"
        held={held}
        onPress={() => onDecide('assign')}
      />
      <PillButton
        icon="check"
        label="Accept"
        busy={task.busy}
        held={held}
        onPress={() => task.run(() => accept(order.id).then(onAccepted), outcome)}
      />
    </>
  );
}
