import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/lib/services';

/** Single keys, by their lower-case names, that work while this screen is in front. */
export function useShortcuts(shortcuts: Record<string, (() => void) | undefined>): void {
  const { device } = useServices();
  const focused = useIsFocused();
  const onKey = useEffectEvent((key: string): boolean => {
    shortcuts[key]?.();
    return shortcuts[key] !== undefined;
  });
  useEffect(() => (focused ? device.onKey?.((key) => onKey(key)) : undefined), [device, focused]);
}
