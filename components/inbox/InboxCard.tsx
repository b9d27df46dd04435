import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Disc, IconLine, Panel, Row, Tappable } from '@/components/core';
import { corner, gap, measure, tones } from '@/constants/design';
import { formatContainerNo, type InboxOrder, ROLE_NAMES, serviceName } from '@/domain';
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
  const { origin, destination } = order;
  const service =
    origin && destination ? `${isolate(origin)} → ${isolate(destination)}` : serviceName(order);
  const needs = order.missingDrivers
    .map((role) => `a ${ROLE_NAMES[role].toLowerCase()}`)
    .join(' and ');

  return (
    <Panel
      role="article"
      aria-label={order.reference}
      aria-current={current}
      style={[styles.card, (current || ticked) && styles.lit]}
    >
      <Tappable
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        onPress={onPress}
        style={styles.body}
      >
        <Row gap="ms">
          <Disc
            size={measure.target}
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
        <Row spread>
          <AppText numberOfLines={1}>{service}</AppText>
          <AppText variant="caption" ink="muted" style={styles.whole}>
            {order.reference}
          </AppText>
        </Row>
      </Tappable>
      {needs !== '' && <IconLine icon="person-search" ink="blue" text={`Needs ${needs}`} />}
      {order.flags.map(({ kind, text, orderId }) => {
        const line = (
          <IconLine key={kind} icon="flag" ink="amber" text={orderId ? `${text} ›` : text} />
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
      <Row style={styles.foot}>
        <Column fill>
          <AppText variant="strong">{plannedTime(order.plannedTime)}</AppText>
          <AppText variant="caption" ink="muted">
            Waiting {wait(order.createdAt)}
          </AppText>
        </Column>
        {children}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.xs, paddingVertical: gap.ms, borderRadius: corner.sheet },
  lit: { borderColor: tones.gold.ink },
  body: { gap: gap.xs },
  whole: { flexShrink: 0 },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: gap.hair },
  foot: { minHeight: measure.target },
});
