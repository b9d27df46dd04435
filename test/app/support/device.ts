import { randomBytes } from 'node:crypto';

/** A device to hand in. Its picker returns `roll`, and what it was asked to do is noted on it. */
export function testDevice(store, token: string | null = null) {
  const device = {
    store,
    token,
    roll: [] as Uint8Array[],
    opened: [] as string[],
    alerted: [] as string[],
    tokens: {
      read: async () => device.token,
      write: async (next) => void (device.token = next),
    },
    camera: {
      isAllowed: async () => true,
      pick: async (source) => {
        device.opened.push(source);
        return device.roll.splice(0).map((jpeg) => async () => jpeg);
      },
      recoverPicked: async () => [],
    },
    alerts: {
      permission: async () => 'granted',
      requestPermission: async () => {},
      show: async ({ title }) => void device.alerted.push(title),
      onOpen: () => () => {},
      dismissAll: async () => {},
    },
    randomBytes: (count: number) => new Uint8Array(randomBytes(count)),
    haptic: () => {},
    onNetworkChange: () => () => {},
    print: async () => void device.opened.push('printer'),
    openSettings: async () => void device.opened.push('settings'),
  };
  return device;
}
