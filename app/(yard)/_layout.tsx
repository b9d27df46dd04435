import type { ReactElement } from 'react';
import { ScreenStack, WorkspaceProvider } from '@/components/shell';
import { useSession } from '@/store/session';

export default function YardLayout(): ReactElement | null {
  const session = useSession((state) => state.session);
  if (!session) return null;
  return (
    <WorkspaceProvider key={session.token} session={session}>
      <ScreenStack />
    </WorkspaceProvider>
  );
}
