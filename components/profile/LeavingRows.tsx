import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ConsequenceDialog, Disc, ListRow, RowPanel, Section } from '@/components/core';
import { countOf, isDriver, isManager } from '@/domain';
import { useUnsentRecords } from '@/hooks/useLocalRecords';
import { useTask } from '@/hooks/useTask';
import { useAccountActions } from '@/lib/people';
import { useWorkspace } from '@/lib/workspace';

export function LeavingRows(): ReactElement {
  const { role } = useWorkspace().viewer;
  const { signOut, deleteAccount } = useAccountActions();
  const task = useTask();
  const unsent = useUnsentRecords().length;
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const close = (): void => setAsking(null);

  return (
    <Section label="Account">
      <RowPanel>
        {(isDriver(role) || isManager(role)) && (
          <ListRow
            lead={<Disc tile size={42} tone="amber" icon="sync" />}
            title="Pending sync"
            caption="Drafts, and records not yet sent"
            onPress={() => router.navigate('/pending-sync')}
          />
        )}
        <ListRow
          lead={<Disc tile size={42} tone="rose" icon="logout" />}
          ink="rose"
          title={task.busy ? 'Signing out…' : 'Sign out'}
          onPress={() => (unsent > 0 ? setAsking('sign-out') : task.run(signOut))}
        />
        {role === 'customer' && (
          <ListRow
            lead={<Disc tile size={42} tone="grey" icon="person-remove" />}
            title="Delete account"
            caption="Once nothing is open or in the yard"
            onPress={() => setAsking('delete')}
          />
        )}
      </RowPanel>
      {asking === 'sign-out' && (
        <ConsequenceDialog
          icon="sync-problem"
          title={`${countOf(unsent, 'record')} not sent yet`}
          consequence="Unsent records stay on this device, but nobody sees them until you sign in here again."
          verb="Sign out anyway"
          keepVerb="Stay"
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConsequenceDialog
          icon="person-remove"
          title="Delete your account?"
          consequence="Your email, phone number and password are removed for good. Past orders keep your name."
          verb="Delete for good"
          keepVerb="Keep account"
          done="Account deleted"
          onConfirm={deleteAccount}
          onClose={close}
        />
      )}
    </Section>
  );
}
