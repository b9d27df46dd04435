import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '@/constants/design';
import { Column } from './Column';
import { Panel } from './Panel';
import { readable } from './readable';
import { Row } from './Row';

/** The outline of the cards that are loading. */
export function GhostCards(): ReactElement {
  return (
    <Column gap="ms" role="progressbar" aria-label="Loading" style={[readable, styles.cards]}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Panel key={opacity} style={[styles.card, { opacity }]}>
          <Row gap="ms">
            <View style={[styles.blank, styles.disc]} />
            <Column fill gap="sm">
              <View style={[styles.blank, styles.long]} />
              <View style={[styles.blank, styles.short]} />
            </Column>
          </Row>
          <View style={styles.blank} />
          <View style={[styles.blank, styles.long]} />
        </Panel>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, paddingTop: gap.ms, overflow: 'hidden' },
  card: { gap: gap.md, padding: gap.margin, borderRadius: corner.orderCard },
  blank: { height: 14, borderRadius: corner.round, backgroundColor: palette.washStrong },
  disc: { width: 44, height: 44 },
  long: { width: '65%' },
  short: { width: '35%' },
});
