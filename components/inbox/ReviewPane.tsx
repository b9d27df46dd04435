import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Placard } from '@/components/core';
import { OrderView } from '@/components/order-detail';
import { gap, palette } from '@/constants/design';
import { kindManagedBy, type OrderKind } from '@/domain';
import { useWorkspace } from '@/lib/workspace';

interface ReviewPaneProps {
  orderId: string | null;
  onDecided: (orderId: string) => void;
}

const SHORTCUT_HINTS: Record<OrderKind, string> = {
  yard: 'Keys: ↑ ↓ move · A accept · S assign · D decline · X select · / search',
  trucking: 'Keys: ↑ ↓ move · A quote · S assign · D decline · / search',
};

export function ReviewPane({ orderId, onDecided }: ReviewPaneProps): ReactElement {
  const { device, viewer } = useWorkspace();
  const kind = kindManagedBy(viewer.role);
  return (
    <View role="region" aria-label="Review" style={styles.pane}>
      {orderId ? (
        <>
          <OrderView key={orderId} orderId={orderId} onDecided={() => onDecided(orderId)} />
          {device.onKey && kind && (
            <AppText variant="caption" ink="muted" centred style={styles.keys}>
              {SHORTCUT_HINTS[kind]}
            </AppText>
          )}
        </>
      ) : (
        <Placard
          icon="fact-check"
          tone="grey"
          title="Nothing to review"
          text="An order from the list opens here."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: palette.hairline },
  keys: { flexShrink: 0, paddingHorizontal: gap.margin, paddingBottom: gap.ms },
});
