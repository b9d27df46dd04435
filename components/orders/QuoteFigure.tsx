import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '@/components/core';
import { type Amount, countOf, type Rates } from '@/domain';
import { useWording } from '@/hooks/useWording';

interface QuoteFigureProps {
  amount: Amount;
  rates: Rates | null;
  storageDays: number | null;
}

/** The gold amount, with its breakdown when it comes from the price table. */
export function QuoteFigure({ amount, rates, storageDays }: QuoteFigureProps): ReactElement {
  const { money } = useWording();
  return (
    <Row wrap spread>
      <Column>
        <AppText variant="label" ink="muted">
          Quote
        </AppText>
        <AppText variant="title" ink="gold" aria-live="polite">
          {money(amount)}
        </AppText>
      </Column>
      {rates && storageDays !== null && (
        <Column style={styles.breakdown}>
          <AppText ink="soft">Base {money(rates.basePrice)}</AppText>
          <AppText ink="soft">
            + {countOf(storageDays, 'day')} × {money(rates.perDayStorage)}
          </AppText>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  breakdown: { flexGrow: 1, alignItems: 'flex-end' },
});
