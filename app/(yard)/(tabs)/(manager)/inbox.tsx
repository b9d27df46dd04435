import type { ReactElement } from 'react';
import { Screen } from '@/components/core';
import { Inbox } from '@/components/inbox';

export default function InboxRoute(): ReactElement {
  return (
    <Screen tab>
      <Inbox />
    </Screen>
  );
}
