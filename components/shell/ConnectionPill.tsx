import type { ComponentProps, ReactElement } from 'react';
import { TintChip } from '@/components/core';
import { type ConnectionStatus, useConnection } from '@/store/connection';

const CHIPS: Record<ConnectionStatus, ComponentProps<typeof TintChip>> = {
  live: { label: 'Live', tone: 'mint', icon: 'sensors' },
  connecting: { label: 'Connecting', tone: 'grey', icon: 'more-horiz' },
  offline: { label: 'Offline', tone: 'grey', icon: 'cloud-off' },
};

export function ConnectionPill(): ReactElement {
  return <TintChip {...CHIPS[useConnection(({ status }) => status)]} />;
}
