import type { ReactElement } from 'react';
import { QueryGate, Screen, ScrollBody } from '@/components/core';
import { AlertSettings, IdentityPanel, LeavingRows } from '@/components/profile';
import { TabHeader } from '@/components/shell';
import { useMe } from '@/lib/people';
import { useYard } from '@/lib/yard';

export default function ProfileRoute(): ReactElement {
  const { companyName } = useYard();
  const query = useMe();
  return (
    <Screen tab>
      <TabHeader title="Profile" subtitle={companyName} />
      <ScrollBody>
        <QueryGate query={query}>
          {(me) => (
            <>
              <IdentityPanel me={me} />
              <AlertSettings me={me} />
            </>
          )}
        </QueryGate>
        <LeavingRows />
      </ScrollBody>
    </Screen>
  );
}
