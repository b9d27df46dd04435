import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Session } from '@/store/session';
import { type ApiClient, createApi } from './api';
import { cacheMilestone } from './order-cache';
import { createOutboxClient } from './outbox/courier';
import { Logbook } from './outbox/logbook';
import { Sender } from './outbox/sender';
import { createPersistOptions, createQueryClient, type PersistOptions } from './query-cache';
import type { Services } from './services';
import { endSession } from './session';

/** Everything that belongs to the person signed in. The next person on the device gets their own. */
export interface Workspace extends Session, Services {
  api: ApiClient;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  logbook: Logbook;
  sender: Sender;
  /** Returns to Sign in and forgets the cached reads. Unsent records stay on the device. */
  leave: () => Promise<void>;
}

export function openWorkspace(services: Services, session: Session): Workspace {
  const { store } = services.device;
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(store, session.viewer.id);

  async function leave(): Promise<void> {
    await endSession(services.device, session);
    await persistOptions.persister.removeClient();
  }

  const api = createApi(services, { token: session.token, onRejected: leave });
  const logbook = new Logbook(store, session.viewer.id);
  const sender = new Sender(
    logbook,
    createOutboxClient(api, (record) => cacheMilestone(queryClient, record)),
  );
  return { ...services, ...session, api, queryClient, persistOptions, logbook, sender, leave };
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs someone to be signed in');
  return workspace;
}
