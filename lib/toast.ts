import Toast from 'react-native-toast-message';
import { messageOf } from './api';
import type { Device } from './device/device';

export function toastSuccess(device: Device, title: string, detail?: string): void {
  device.haptic('success');
  Toast.show({ type: 'success', text1: title, text2: detail, visibilityTime: 3_000 });
}

export function toastFailure(device: Device, title: string, error: unknown): void {
  device.haptic('error');
  Toast.show({ type: 'error', text1: title, text2: messageOf(error), visibilityTime: 6_000 });
}

export function toastNews(device: Device, title: string, detail: string, open: () => void): void {
  device.haptic('success');
  Toast.show({ type: 'info', text1: title, text2: detail, visibilityTime: 6_000, props: { open } });
}
