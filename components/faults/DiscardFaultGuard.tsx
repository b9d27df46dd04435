import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { ConsequenceDialog } from '@/components/core';

/** While mounted, asks for confirmation before navigation removes the fault form's screen. */
export function DiscardFaultGuard(): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConsequenceDialog
      icon="delete-outline"
      title="Discard this fault?"
      consequence="It has not been raised yet, so what you entered will be lost."
      verb="Discard"
      keepVerb="Keep editing"
      onConfirm={async () => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
