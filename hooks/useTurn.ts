import {
  MILESTONE_NAMES,
  milestonesLeft,
  type Order,
  theMilestone,
  type Turn,
  turnOf,
} from '@/domain';
import { useWorkspace } from '@/lib/workspace';
import { useLocalRecords } from './useLocalRecords';

export interface OwnTurn extends Turn {
  /** For the button that opens its capture. */
  label: string;
  /** What it waits for. A gate-in can wait for the pickup and still be captured. */
  waiting: string | undefined;
}

/** The next milestone that is this person's to record, counting those still on this device. */
export function useTurn(order: Order | undefined): OwnTurn | null {
  const { viewer } = useWorkspace();
  const local = useLocalRecords().filter((record) => record.order.id === order?.id);
  const unsent = local.filter(({ state }) => state !== 'draft').map(({ type }) => type);
  const turn = order && turnOf(order, viewer, unsent);
  if (!order || !turn) return null;

  const next = milestonesLeft(order).find((type) => !unsent.includes(type)) ?? turn.type;
  const begun = local.some(({ type, photos }) => type === turn.type && photos.length > 0);
  return {
    ...turn,
    label: `${begun ? 'Continue' : 'Record'} ${MILESTONE_NAMES[turn.type].toLowerCase()}`,
    waiting:
      turn.objection?.message ??
      (next === turn.type ? undefined : `Waiting for ${theMilestone(next)}`),
  };
}
