import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText, Column, Disc, Hairline, IconLine, Panel, Row, Tappable } from '@/components/core';
import { corner, gap, measure, tones } from '@/constants/design';
import { formatContainerNo, type InboxOrder, ROLE_NAMES, serviceName } from '@/domain';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useWording } from '@/hooks/useWording';
import { isolate } from '@/lib/format';
import { openOrder } from '@/lib/navigation';

interface InboxCardProps {
  order: InboxOrder;
  /** Open in the review beside the list. */
  current: boolean;
  /** Undefined unless several orders are being chosen. */
  ticked: boolean | undefined;
  onPress: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function InboxCard({
  order,
  current,
  ticked,
  onPress,
  children,
}: InboxCardProps): ReactElement {
  const { money, plannedTime, wait } = useWording();
  const isLargeText = useIsLargeText();
  const { origin, destination } = order;
  const service =
    origin && destination ? `${isolate(origin)} → ${isolate(destination)}` : serviceName(order);
  const missingRoles = order.missingDrivers
    .map((role) => `a ${ROLE_NAMES[role].toLowerCase()}`)
    .join(' and ');

  return (
    <Panel
      role="article"
      aria-label={order.reference}
      aria-current={current}
      style={[styles.card, (current || ticked) && styles.selected]}
    >
      <Tappable
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        onPress={onPress}
        style={styles.body}
      >
        <Row gap="ms">
          <Disc
            text={order.containerType}
            icon={ticked ? 'check' : undefined}
            tone={ticked === false ? 'grey' : 'gold'}
          />
          <Column fill>
            <Row wrap spread gap="xs">
              <AppText variant="subheading" figures>
                {formatContainerNo(order.containerNo)}
              </AppText>
              {order.quoteAmount && (
                <AppText variant="subheading" ink="gold">
                  {money(order.quoteAmount)}
                </AppText>
              )}
            </Row>
            <AppText ink="soft" numberOfLines={1}>
              {order.customerName}
            </AppText>
          </Column>
        </Row>
        <Row wrap spread gap="xs">
          <IconLine
            icon={order.kind === 'yard' ? 'warehouse' : 'local-shipping'}
            ink="blue"
            text={service}
          />
          <AppText variant="caption" ink="muted">
            {order.reference}
          </AppText>
        </Row>
      </Tappable>
      {missingRoles !== '' && <IconLine icon="person-search" text={`Needs ${missingRoles}`} />}
      {order.flags.map(({ kind, text, orderId }) => {
        const line = (
          <IconLine key={kind} icon="flag" ink="amber" text={orderId ? `${text}\u00A0›` : text} />
        );
        return orderId ? (
          <Tappable
            key={kind}
            role="link"
            hitSlop={gap.ms}
            onPress={() => openOrder(orderId)}
            style={styles.link}
          >
            {line}
          </Tappable>
        ) : (
          line
        );
      })}
      <Column gap="sm" style={styles.footer}>
        <Hairline />
        <Row wrap style={styles.actions}>
          {/* Extends the card's touch area without adding a second control for screen readers. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onPress}
            style={[styles.times, isLargeText && styles.fullWidth]}
          >
            <AppText variant="strong">{plannedTime(order.plannedTime)}</AppText>
            <AppText variant="caption" ink="muted">
              Waiting {wait(order.createdAt)}
            </AppText>
          </Pressable>
          {children}
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.xs, paddingVertical: gap.ms, borderRadius: corner.sheet },
  selected: { borderColor: tones.gold.ink },
  body: { gap: gap.xs },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: gap.hair },
  footer: { paddingTop: gap.hair },
  actions: { justifyContent: 'flex-end' },
  times: { flexGrow: 1, flexBasis: 0, justifyContent: 'center', minHeight: measure.target },
  fullWidth: { flexBasis: '100%' },
});
