import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { type Services, ServicesContext } from '@/lib/services';

export type Routes = ComponentProps<typeof ExpoRoot>['context'];

interface AppRootProps {
  routes: Routes;
  services: Services;
}

/** Must render only once: ExpoRoot starts every screen afresh each time that it renders. */
export function AppRoot({ routes, services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
