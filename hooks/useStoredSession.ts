import { usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services';
import { restoreSession } from '@/lib/session';
import { type Session, useSession } from '@/store/session';

/** Restores the device's session. Without one, the link that opened the app is held for after sign-in. */
export function useStoredSession(): Session | null | undefined {
  const { device } = useServices();
  const path = usePathname();
  const [group] = useSegments();
  const [link] = useState(group === '(yard)' && path !== '/' ? path : null);

  useEffect(() => {
    void restoreSession(device).then(() =>
      useSession.setState(({ session }) => ({ heldLink: session ? null : link })),
    );
    return device.tokens.onChange?.(() => restoreSession(device));
  }, [device, link]);

  return useSession(({ session }) => session);
}
