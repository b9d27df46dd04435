import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  FontScaleLimit,
  InitialsDisc,
  readable,
  RoundButton,
  Row,
  Tappable,
} from '@/components/core';
import { corner, gap, measure } from '@/constants/design';
import { useUnreadCount } from '@/lib/notifications';
import { useMe } from '@/lib/people';
import { AlertsPill } from './AlertsPill';
import { ConnectionPill } from './ConnectionPill';
import { PendingSyncPill } from './PendingSyncPill';

interface TabHeaderProps {
  title: string;
  /** Opens the subtitle, in gold. */
  count?: number | string;
  subtitle: string;
  /** At the end of the row of pills. */
  action?: ReactNode;
  /** Without the row of pills, for a form that needs the room. */
  plain?: boolean;
  children?: ReactNode;
}

export function TabHeader({
  title,
  count,
  subtitle,
  action,
  plain,
  children,
}: TabHeaderProps): ReactElement {
  const unread = useUnreadCount();
  const name = useMe().data?.displayName ?? '';
  return (
    <FontScaleLimit>
      <Column style={[readable, styles.header]}>
        <Row>
          <Column fill>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText ink="soft" numberOfLines={1}>
              {count !== undefined && (
                <AppText variant="strong" ink="gold">
                  {count.toLocaleString('en')}{' '}
                </AppText>
              )}
              {subtitle}
            </AppText>
          </Column>
          <RoundButton
            icon="notifications-none"
            label={`Notifications, ${unread} unread`}
            count={unread}
            onPress={() => router.navigate('/notifications')}
          />
          <Tappable
            aria-label="Your account"
            onPress={() => router.navigate('/profile')}
            style={styles.avatar}
          >
            <InitialsDisc name={name} size={measure.target} />
          </Tappable>
        </Row>
        {!plain && (
          <Row spread>
            <Row wrap style={styles.pills}>
              <ConnectionPill />
              <PendingSyncPill />
              <AlertsPill />
            </Row>
            {action}
          </Row>
        )}
        <Column gap="sm">{children}</Column>
      </Column>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: gap.md, paddingBottom: gap.xs },
  avatar: { borderRadius: corner.round },
  pills: { flex: 1, minHeight: measure.target, alignContent: 'center', rowGap: 0 },
});
