import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import { common } from './common';
import type { Device } from './device';
import { alerts } from './phone/alerts';
import { runInBackground } from './phone/background';
import { camera } from './phone/camera';
import { sqliteDocuments } from './phone/documents';
import { photoFiles } from './phone/photo-files';
import { print, sharePdf } from './phone/printing';
import { tokens } from './phone/tokens';

export const device: Device = {
  ...common,
  tokens,
  store: { ...sqliteDocuments(() => openDatabaseAsync('gatetally.db')), ...photoFiles },
  camera,
  alerts,
  print,
  sharePdf,
  openSettings,
  runInBackground,
};
