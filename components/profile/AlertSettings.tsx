import type { ReactElement } from 'react';
import { Disc, ListRow, NoticePanel, RowPanel, Section, Toggle } from '@/components/core';
import { isManager, type User } from '@/domain';
import { useAlertPermission } from '@/hooks/useAlertPermission';
import { useTask } from '@/hooks/useTask';
import { useAccountActions } from '@/lib/people';
import { useServices } from '@/lib/services';

interface AlertSettingsProps {
  me: User;
}

export function AlertSettings({ me }: AlertSettingsProps): ReactElement {
  const { openSettings } = useServices().device;
  const { update } = useAccountActions();
  const { permission } = useAlertPermission();
  const task = useTask();
  const toggle = (notificationsEnabled: boolean): void =>
    task.run(() => update({ notificationsEnabled }), { failed: 'Not changed' });

  return (
    <Section label="Notifications">
      <RowPanel>
        <ListRow
          lead={<Disc tile size={42} tone="blue" icon="notifications-none" />}
          title={isManager(me.role) ? 'Alerts and reminder mail' : 'Alerts'}
          caption="The bell keeps every notification either way"
          trail={<Toggle label="Alerts" value={me.notificationsEnabled} onChange={toggle} />}
        />
      </RowPanel>
      {me.notificationsEnabled && permission === 'denied' && (
        <NoticePanel
          tone="grey"
          icon="notifications-off"
          text="This device blocks system alerts, so they show inside the app only."
          action={openSettings && { label: 'Open settings', onPress: openSettings }}
        />
      )}
    </Section>
  );
}
