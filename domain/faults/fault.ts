import type { Amount } from '../money';
import type { Role } from '../people';
import type { Objection } from '../refusal';
import { oneLine } from '../text';
import type { Instant } from '../time';

export const FAULT_STATUSES = [
  'open',
  'awaiting_customer',
  'approved',
  'rejected',
  'repaired',
] as const;
export type FaultStatus = (typeof FAULT_STATUSES)[number];

const NAME_LENGTH = 60;
const TRAILING_PARTIAL_WORD = /[.,]? \S{0,15}$/;

export interface Fault {
  id: string;
  orderId: string;
  /** The Damaged gate-in that opened it, if one did. */
  milestoneId: string | null;
  raisedBy: string;
  raisedByName: string;
  raisedRole: Role;
  description: string;
  photoUrls: string[];
  estCost: Amount | null;
  status: FaultStatus;
  /** Only the office sees a draft, until a manager sends it on. */
  draft: boolean;
  customerNote: string | null;
  createdAt: Instant;
  resolvedAt: Instant | null;
}

/** The opening of a fault's description in quotes, to name it inside a sentence. */
export function formatFaultName(fault: Pick<Fault, 'description'>): string {
  const characters = Array.from(oneLine(fault.description));
  if (characters.length <= NAME_LENGTH) return `“${characters.join('')}”`;
  const prefix = characters.slice(0, NAME_LENGTH).join('');
  return `“${prefix.replace(TRAILING_PARTIAL_WORD, '')}…”`;
}

/** Which fault keeps the container in the yard, and why. */
export function faultBlock(
  faults: readonly Fault[],
  exit: 'Gate-out' | 'Release',
): Objection | null {
  const fault = faults.find(
    ({ status }) => status === 'awaiting_customer' || status === 'approved',
  );
  if (!fault) return null;
  const why =
    fault.status === 'approved'
      ? 'is approved but not yet repaired'
      : 'is waiting for the customer’s decision';
  return {
    code: 'blocked_by_fault',
    message: `${exit} is blocked: ${formatFaultName(fault)} ${why}`,
  };
}
