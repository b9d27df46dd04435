import { ExpoRoot } from 'expo-router';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { type Services, ServicesContext } from '@/lib/services';
import { useSession } from '@/store/session';

export type Routes = ComponentProps<typeof ExpoRoot>['context'];

interface AppRootProps {
  routes: Routes;
  services: Services;
}

/** Must render only once: ExpoRoot starts every screen afresh each time that it renders. */
export function AppRoot({ routes, services }: AppRootProps): ReactElement {
  // A browser fetches each screen when it is first opened, which would be too late with no signal.
  useEffect(
    () =>
      useSession.subscribe(({ session }) => {
        if (session && Platform.OS === 'web')
          void Promise.allSettled(routes.keys().map((key) => routes(key)));
      }),
    [routes],
  );

  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
