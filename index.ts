import Constants from 'expo-constants';
import { startApp } from '@/components/root';
import { device } from '@/lib/device';

startApp(require.context('./app'), {
  // The web app's address is a path on the server that it came from.
  apiUrl: new URL(Constants.expoConfig?.extra?.apiUrl, globalThis.location?.origin).href,
  fetch: (url, init) => fetch(url, init),
  device,
});
