import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { sendInBackground } from '@/lib/outbox/background';
import type { Services } from '@/lib/services';
import { AppRoot, type Routes } from './AppRoot';

/** What an entry point calls. The system may load the app with no screen, only to send its outbox. */
export function startApp(routes: Routes, services: Services): void {
  void preventAutoHideAsync();
  services.device.runInBackground?.(() => sendInBackground(services));
  registerRootComponent(() => <AppRoot routes={routes} services={services} />);
}
