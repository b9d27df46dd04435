/** The app's side of Expo's native modules, which stand-ins replace here. */
import { addNetworkStateListener } from 'expo-network';
import { printAsync } from 'expo-print';
import * as picker from 'expo-image-picker';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { common } from '@/lib/device/common';
import { camera } from '@/lib/device/phone/camera';
import { print } from '@/lib/device/phone/printing';
import { describePhoto, turnedPhoto } from '../../support/photos';
import { disk, Paths } from '../support/file-system';

vi.mock('expo-crypto', () => ({ getRandomBytes: vi.fn() }));
vi.mock('expo-file-system', () => import('../support/file-system'));
vi.mock('expo-haptics', () => ({}));
vi.mock('expo-image-picker', () => ({
  launchCameraAsync: vi.fn(),
  getPendingResultAsync: vi.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));
vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));
vi.mock('expo-print', () => ({ printAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-sharing', () => ({}));
vi.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate },
}));

/** Like both native modules, it turns the picture upright as it loads it. */
function manipulate(uri: string) {
  const image = sharp(disk.get(uri)).autoOrient();
  const context = {
    release: () => {},
    resize: (size) => image.resize({ ...size, fit: 'fill' }) && context,
    async renderAsync() {
      const { data, info } = await image.toBuffer({ resolveWithObject: true });
      const saved = { uri: `${Paths.cache.uri}/saved.jpg` };
      const saveAsync = async () => disk.set(saved.uri, data) && saved;
      return { width: info.width, height: info.height, saveAsync, release: () => {} };
    },
  };
  return context;
}

function pickerResult(photo: Buffer) {
  const uri = `${Paths.cache.uri}/picked.jpg`;
  disk.set(uri, photo);
  return { canceled: false, assets: [{ uri }] };
}

test.each([
  [6, 1800, 2400, 1200, 1600],
  [8, 2400, 1800, 1600, 1200],
  [3, 600, 800, 600, 800],
] as const)(
  'a photo in orientation %i, %i by %i when upright, is kept at %i by %i',
  async (orientation, fullWidth, fullHeight, width, height) => {
    const taken = await turnedPhoto(orientation, fullWidth, fullHeight);
    picker.launchCameraAsync.mockResolvedValue(pickerResult(taken));
    const [shrink] = await camera.pick('camera', 1);
    expect(await describePhoto(await shrink())).toEqual({ width, height, redAtTopLeft: true });
    expect([...disk.keys()], 'copies left in the cache').toEqual([]);
  },
);

test.each([
  ['android', 28, false],
  ['android', 29, true],
  ['ios', '18.2', true],
])(
  'with storage permission denied on %s %s, isAllowed returns %s',
  async (OS, Version, expected) => {
    Object.assign(Platform, { OS, Version });
    expect(await camera.isAllowed()).toBe(expected);
  },
);

test('closing the camera adds no photo', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.pick('camera', 1)).toEqual([]);
});

test('Android’s pending result gives a photo only when it holds one', async () => {
  picker.getPendingResultAsync
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' })
    .mockResolvedValueOnce(pickerResult(await turnedPhoto(1, 80, 60)));
  expect(await camera.recoverPicked()).toEqual([]);
  expect(await camera.recoverPicked()).toEqual([]);
  expect(await camera.recoverPicked()).toHaveLength(1);
});

test('closing the iOS print dialog is no error, and a failed print is one', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(print('<p>Receipt')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('No paper'));
  await expect(print('<p>Receipt')).rejects.toThrow('No paper');
});

test('a change in signal strength is not a change of network', () => {
  const changes = [];
  common.onNetworkChange((connected) => changes.push(connected));
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const type of ['WIFI', 'WIFI', 'WIFI', 'CELLULAR', 'NONE', 'NONE', 'CELLULAR'])
    report({ type, isConnected: type !== 'NONE' });
  expect(changes).toEqual([true, true, false, true]);
});
