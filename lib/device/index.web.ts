import { browserAlerts } from './browser/alerts';
import { camera } from './browser/camera';
import { onKey } from './browser/keys';
import { print } from './browser/printing';
import { indexedDbStore } from './browser/store';
import { tokens } from './browser/tokens';
import { common } from './common';
import type { Device } from './device';

export const device: Device = {
  ...common,
  // A browser refuses to vibrate, with an error, until the page has been touched.
  haptic: (kind) => navigator.userActivation?.hasBeenActive && common.haptic(kind),
  tokens,
  store: indexedDbStore('gatetally'),
  camera,
  alerts: browserAlerts(),
  print,
  onKey,
};
