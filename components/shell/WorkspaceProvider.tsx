import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { restoreClock } from '@/lib/clock';
import { useServices } from '@/lib/services';
import { openWorkspace, WorkspaceContext } from '@/lib/workspace';
import type { Session } from '@/store/session';
import { YardGate } from './YardGate';

interface WorkspaceProviderProps {
  session: Session;
  children: ReactNode;
}

export function WorkspaceProvider({ session, children }: WorkspaceProviderProps): ReactElement {
  const services = useServices();
  const [workspace] = useState(() => openWorkspace(services, session));
  const { queryClient, persistOptions, logbook, device } = workspace;
  return (
    <WorkspaceContext value={workspace}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={() => Promise.all([logbook.list(), restoreClock(device.store)])}
      >
        <YardGate>{children}</YardGate>
      </PersistQueryClientProvider>
    </WorkspaceContext>
  );
}
