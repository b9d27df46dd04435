import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { gap } from '@/constants/design';
import type { Signal } from '@/constants/signals';
import { ToastCard } from './ToastCard';

const SIGNALS: Record<string, Signal> = {
  success: { tone: 'mint', icon: 'check' },
  error: { tone: 'rose', icon: 'error-outline' },
  info: { tone: 'gold', icon: 'notifications-active' },
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // The library only moves a finished toast off the screen, where Tab and screen readers still find it.
  const config: ToastConfig = Object.fromEntries(
    Object.entries(SIGNALS).map(([type, signal]) => [
      type,
      ({ isVisible, text1 = '', text2, props, hide }: ToastConfigParams<{ open?: () => void }>) =>
        isVisible && (
          <ToastCard
            {...signal}
            title={text1}
            detail={text2}
            onOpen={props.open}
            onDismiss={hide}
          />
        ),
    ]),
  );
  return <Toast config={config} topOffset={top + gap.sm} />;
}
