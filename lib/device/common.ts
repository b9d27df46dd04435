import { getRandomBytes } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { LIMITS } from '@/domain';
import type { Device, Haptic } from './device';

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  commit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** The parts that Expo makes alike on a phone and in a browser. */
export const common: Pick<Device, 'randomBytes' | 'haptic' | 'onNetworkChange'> = {
  randomBytes: getRandomBytes,
  haptic: (kind) => void HAPTICS[kind]().catch(console.warn),
  onNetworkChange: (listener) => {
    let last: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android reports each change in signal strength too, and a report restarts the socket.
      const state = [type, isConnected, isInternetReachable].join();
      if (state !== last) listener(isConnected !== false);
      last = state;
    });
    return () => subscription.remove();
  },
};

interface Size {
  width: number;
  height: number;
}

/** The size at which an upright picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const JPEG_QUALITY = 0.8;
