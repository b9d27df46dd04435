import { type ReactElement, useState } from 'react';
import {
  AppText,
  ListRow,
  NoticePanel,
  RowPanel,
  ScrollBody,
  Section,
  TintChip,
} from '@/components/core';
import { CONTAINER_TYPES, findPriceRule, OP_NAMES, OP_TYPES, type PriceRule } from '@/domain';
import { useWording } from '@/hooks/useWording';
import type { PricePair } from '@/lib/prices';
import { PriceSheet } from './PriceSheet';

interface PriceTableProps {
  rules: PriceRule[];
}

export function PriceTable({ rules }: PriceTableProps): ReactElement {
  const { money } = useWording();
  const [pair, setPair] = useState<PricePair | null>(null);

  return (
    <ScrollBody>
      {rules.length === 0 && (
        <NoticePanel
          tone="blue"
          icon="tips-and-updates"
          text="Start here: tap a row to set its price. Customers can order only what has one. Then have your staff sign up, and give them their roles under People."
        />
      )}
      {CONTAINER_TYPES.map((containerType) => (
        <Section key={containerType} label={containerType}>
          <RowPanel role="group" aria-label={containerType}>
            {OP_TYPES.map((opType) => {
              const rule = findPriceRule(rules, containerType, opType);
              return (
                <ListRow
                  key={opType}
                  title={OP_NAMES[opType]}
                  caption={rule ? `Plus ${money(rule.perDayStorage)} a day` : 'Cannot be ordered'}
                  detail={
                    rule ? (
                      <AppText variant="subheading" ink="gold">
                        {money(rule.basePrice)}
                      </AppText>
                    ) : (
                      <TintChip label="No price" tone="amber" />
                    )
                  }
                  onPress={() => setPair({ containerType, opType })}
                />
              );
            })}
          </RowPanel>
        </Section>
      ))}
      {pair && (
        <PriceSheet
          pair={pair}
          rates={findPriceRule(rules, pair.containerType, pair.opType)}
          onClose={() => setPair(null)}
        />
      )}
    </ScrollBody>
  );
}
