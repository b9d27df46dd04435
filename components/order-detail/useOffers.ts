import { router } from 'expo-router';
import type { PillButtonProps } from '@/components/core';
import type { Decision } from '@/components/decisions';
import {
  isOffered,
  missingDrivers,
  objectionTo,
  type Order,
  type OrderAction,
  owns,
} from '@/domain';
import { useTask } from '@/hooks/useTask';
import { useTurn } from '@/hooks/useTurn';
import { useWording } from '@/hooks/useWording';
import { orderName } from '@/lib/format';
import { openCapture } from '@/lib/navigation';
import { useOrderActions } from '@/lib/order-actions';
import { useWorkspace } from '@/lib/workspace';

export interface Offer extends PillButtonProps {
  shortcut?: string;
}

interface Offers {
  /** What this person can do with the order now, the main action first. */
  offers: Offer[];
  /** Why their main action has to wait. */
  blocked: string | undefined;
}

export function useOffers(
  order: Order,
  decide: (kind: Decision['kind']) => void,
  onDecided?: () => void,
): Offers {
  const { viewer } = useWorkspace();
  const { accept, confirm } = useOrderActions();
  const { money } = useWording();
  const { run, busy } = useTask();
  const turn = useTurn(order);
  const { id, quoteAmount } = order;
  const may = (action: OrderAction): boolean => isOffered(action, order, viewer);
  const releaseBlock = may('release') ? objectionTo('release', order, viewer) : null;
  const offers: Offer[] = [];

  if (may('accept')) {
    const outcome = { done: 'Order accepted', detail: orderName(order), failed: 'Not accepted' };
    offers.push(
      {
        label: 'Accept',
        spoken: 'Accept order',
        icon: 'check',
        shortcut: 'a',
        busy,
        onPress: () => run(() => accept(id).then(onDecided), outcome),
      },
      {
        label: 'Assign',
        spoken: 'Accept with a driver',
        shortcut: 's',
        onPress: () => decide('assign'),
      },
    );
  }
  if (may('quote')) {
    const label = quoteAmount ? 'Change quote' : 'Quote and accept';
    offers.push({ label, icon: 'request-quote', shortcut: 'a', onPress: () => decide('quote') });
  }
  if (may('confirm') && quoteAmount) {
    const outcome = { done: 'Quote accepted', detail: money(quoteAmount), failed: 'Not accepted' };
    offers.push({
      label: 'Accept quote',
      icon: 'check',
      busy,
      onPress: () => run(() => confirm(id, quoteAmount), outcome),
    });
  }
  if (may('assign') && missingDrivers(order).length > 0) {
    offers.push({
      label: 'Assign driver',
      icon: 'person-add',
      shortcut: 's',
      onPress: () => decide('assign'),
    });
  }
  if (turn && !turn.objection) {
    offers.push({
      label: turn.label,
      icon: 'photo-camera',
      onPress: () => openCapture(id, turn.type),
    });
  }
  if (may('release') && !releaseBlock) {
    offers.push({ label: 'Release container', icon: 'logout', onPress: () => decide('release') });
  }
  if (order.cancellation && owns(viewer, order)) {
    offers.push({
      label: 'Order again',
      icon: 'replay',
      onPress: () => router.dismissTo(`/new-order?again=${id}`),
    });
  }
  if (may('decline'))
    offers.push({ label: 'Decline', shortcut: 'd', onPress: () => decide('decline') });
  if (may('cancel')) {
    offers.push({
      label: may('confirm') ? 'Reject quote' : 'Cancel order',
      look: 'plain',
      onPress: () => decide('cancel'),
    });
  }
  return { offers, blocked: releaseBlock?.message ?? turn?.waiting };
}
