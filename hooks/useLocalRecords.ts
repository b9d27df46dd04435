import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LocalRecord } from '@/lib/outbox/local-record';
import { useWorkspace } from '@/lib/workspace';

/** The drafts and unsent records on this device of the person signed in. */
export function useLocalRecords(): LocalRecord[] {
  return useStore(
    useWorkspace().logbook.mirror,
    useShallow(({ records }) => records),
  );
}

/** Those that have been saved and not yet confirmed, for one order or for all. */
export function useUnsentRecords(orderId?: string): LocalRecord[] {
  return useLocalRecords().filter(
    ({ state, order }) => state !== 'draft' && (!orderId || order.id === orderId),
  );
}
