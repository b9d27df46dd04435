import { router, Stack, usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { startLiveSync } from '@/lib/live/sync';
import { openCapture, openOrder } from '@/lib/navigation';
import { recoverShot } from '@/lib/outbox/shots';
import { useMe } from '@/lib/people';
import { useWorkspace } from '@/lib/workspace';
import { useSession } from '@/store/session';

/** The screens of someone signed in, and all that may take them to one unasked. */
export function ScreenStack(): ReactElement {
  const workspace = useWorkspace();
  // Paper follows the system's setting for reduced motion.
  const stillness = useTheme().animation.scale === 0;
  // Keeps the notification toggle current for the alerts, whichever screen is open.
  useMe();
  // The redirect to the home tab would replace a screen that was opened ahead of it.
  const [group] = useSegments();
  const path = usePathname();
  const [landed, setLanded] = useState(false);
  if (!landed && group === '(yard)' && path !== '/') setLanded(true);

  useEffect(() => startLiveSync(workspace), [workspace]);
  useEffect(() => {
    if (!landed) return;
    const { heldLink } = useSession.getState();
    useSession.setState({ heldLink: null });
    if (heldLink) router.push(heldLink);
    recoverShot(workspace).then(
      (record) => record && openCapture(record.order.id, record.type),
      console.warn,
    );
    return workspace.device.alerts.onOpen(openOrder);
  }, [workspace, landed]);

  return (
    <Stack
      screenOptions={{ headerShown: false, animation: stillness ? 'none' : 'slide_from_right' }}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
