import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { startApp } from '@/components/root';
import { device } from '@/lib/device';
import { localPushGateway } from './local-push-gateway';

// The API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}/api`;

startApp(require.context('../app'), {
  apiUrl,
  fetch: (url, init) => fetch(url, init),
  device,
  pushGateway: localPushGateway(apiUrl, device.tokens),
});
