import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Placard, Screen } from '@/components/core';
import { useSession } from '@/store/session';

export default function NotFoundRoute(): ReactElement {
  const start = useSession(({ session }) => (session ? '/' : '/sign-in'));
  return (
    <Screen>
      <Placard
        icon="wrong-location"
        title="No such page"
        text="The link may be mistyped or out of date."
        action={{ label: 'Open GateTally', onPress: () => router.replace(start) }}
      />
    </Screen>
  );
}
