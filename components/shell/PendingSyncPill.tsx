import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChipButton } from '@/components/core';
import { useUnsentRecords } from '@/hooks/useLocalRecords';

interface PendingSyncPillProps {
  /** Counts this order's records only. */
  orderId?: string;
}

export function PendingSyncPill({ orderId }: PendingSyncPillProps): ReactElement | null {
  const unsent = useUnsentRecords(orderId);
  if (unsent.length === 0) return null;
  const stuck = unsent.some(({ state }) => state !== 'waiting');
  return (
    <ChipButton
      label={unsent.length > 1 ? `Pending sync · ${unsent.length}` : 'Pending sync'}
      tone={stuck ? 'rose' : 'amber'}
      icon={stuck ? 'sync-problem' : 'sync'}
      onPress={() => router.navigate('/pending-sync')}
    />
  );
}
