import type { ReactElement } from 'react';
import { AppText, Column, Panel, Section } from '@/components/core';
import type { Order } from '@/domain';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';

interface ActivityLogProps {
  order: Order;
}

export function ActivityLog({ order }: ActivityLogProps): ReactElement {
  const { time } = useWording();
  return (
    <Section label="Activity">
      <Panel>
        {order.activity.map(({ at, actorName, text }, place) => (
          <Column key={place}>
            <AppText ink="soft">
              <AppText variant="strong">{isolate(actorName)}</AppText> {text}
            </AppText>
            <AppText variant="caption" ink="muted">
              {time(at)}
            </AppText>
          </Column>
        ))}
      </Panel>
    </Section>
  );
}
