import { type ReactElement, useState } from 'react';
import { ChipButton, ConsequenceDialog } from '@/components/core';
import { isDriver, isManager, type Role } from '@/domain';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { useMe } from '@/lib/people';

function newsFor(role: Role): string {
  if (isManager(role)) return 'a new order arrives';
  return isDriver(role) ? 'you are given a job' : 'your container moves';
}

/** Offers system alerts, and says why before the system asks. */
export function AlertsPill(): ReactElement | null {
  const me = useMe().data;
  const { permission, ask } = useAlertPermission();
  const [asking, setAsking] = useState(false);
  if (permission !== 'askable' || !me?.notificationsEnabled || me.role === 'admin') return null;

  return (
    <>
      <ChipButton
        label="Turn on alerts"
        tone="blue"
        icon="notifications-active"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConsequenceDialog
          harmless
          icon="notifications-active"
          title="Turn on alerts?"
          consequence={`This device can alert you when ${newsFor(me.role)}, so that you need not watch the screen. It will ask for your permission next.`}
          verb="Continue"
          keepVerb="Not now"
          onConfirm={ask}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
