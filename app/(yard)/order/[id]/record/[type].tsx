import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Capture } from '@/components/capture';
import { BackHeader, Screen } from '@/components/core';
import { ConnectionPill } from '@/components/shell';
import { MILESTONE_NAMES, MILESTONE_TYPES } from '@/domain';
import { orderPath } from '@/lib/navigation';

export default function CaptureRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; type: string }>();
  const type = MILESTONE_TYPES.find((known) => known === params.type);
  if (!type) return <Redirect href={orderPath(params.id)} />;
  return (
    <Screen>
      <BackHeader
        title={MILESTONE_NAMES[type]}
        subtitle="Kept on this device as you go"
        parent={orderPath(params.id)}
      >
        <ConnectionPill />
      </BackHeader>
      <Capture key={params.id + type} orderId={params.id} type={type} />
    </Screen>
  );
}
