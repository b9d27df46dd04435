import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Placard } from '@/components/core';
import { OrderView } from '@/components/order-detail';
import { gap, palette } from '@/constants/design';

interface ReviewPaneProps {
  orderId: string | null;
  onDecided: (orderId: string) => void;
}

export function ReviewPane({ orderId, onDecided }: ReviewPaneProps): ReactElement {
  return (
    <View role="region" aria-label="Review" style={styles.pane}>
      {orderId ? (
        <>
          <OrderView key={orderId} orderId={orderId} onDecided={() => onDecided(orderId)} />
          <AppText variant="caption" ink="muted" centred style={styles.keys}>
            Keys: ↑ ↓ move · A accept · S assign · D decline · X select · / search
          </AppText>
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
