import type { Milestone } from '@/domain';
import { createApi } from '../api';
import type { Unsubscribe } from '../device/device';
import { cacheMilestone } from '../order-cache';
import { updatePersistedCache } from '../query-cache';
import type { Services } from '../services';
import { sessionOf } from '../session';
import { createOutboxClient } from './courier';
import { Logbook } from './logbook';
import { Sender } from './sender';

type MilestoneListener = (milestone: Milestone) => void;

const listeners = new Set<MilestoneListener>();

/** Calls `listener` with each milestone that the background task sends from this process. */
export function addBackgroundSendListener(listener: MilestoneListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Flushes the signed-in user's outbox without a mounted UI. A failure never ends the session. */
export async function sendInBackground(services: Services): Promise<void> {
  const { store, tokens } = services.device;
  const token = await tokens.read();
  if (!token) return;
  const userId = sessionOf(token).viewer.id;

  // A sent record leaves the outbox, so without this an offline app would ask for it again.
  async function updateCaches(milestone: Milestone): Promise<void> {
    for (const listener of listeners) listener(milestone);
    await updatePersistedCache(store, userId, (queryClient) =>
      cacheMilestone(queryClient, milestone),
    ).catch(console.warn);
  }

  const client = createOutboxClient(createApi(services, { token }), updateCaches);
  await new Sender(new Logbook(store, userId), client).flush();
}
