import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, Column, Row, Wordmark } from '@/components/core';
import { gap, measure, palette } from '@/constants/design';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useUnsentRecords } from '@/hooks/useLocalRecords';
import { useInboxCounts } from '@/lib/inbox';
import { useWorkspace } from '@/lib/workspace';
import { useYard } from '@/lib/yard';
import { TabButton } from './TabButton';
import { type TabName, TABS, TABS_OF } from './tabs';

interface TabBarProps {
  current: string | undefined;
  onOpen: (tab: TabName) => void;
}

/** Along the bottom on a phone, and a sidebar at a desk. */
export function TabBar({ current, onOpen }: TabBarProps): ReactElement {
  const { viewer } = useWorkspace();
  const { companyName } = useYard();
  const desk = useIsDesk();
  const { top, bottom } = useSafeAreaInsets();
  const counts: Partial<Record<TabName, number>> = {
    '(manager)/inbox': useInboxCounts().new,
    '(driver)/jobs': useUnsentRecords().length,
  };

  return (
    <View
      style={[
        desk ? [styles.sidebar, { paddingTop: top }] : styles.bottomBar,
        { paddingBottom: bottom },
      ]}
    >
      {desk && (
        <Row gap="ms" style={styles.brand}>
          <BrandMark size={40} />
          <Column fill>
            <Wordmark variant="heading" />
            {companyName !== 'GateTally' && (
              <AppText variant="caption" ink="muted" numberOfLines={2}>
                {companyName}
              </AppText>
            )}
          </Column>
        </Row>
      )}
      <View role="tablist" style={desk ? styles.down : styles.across}>
        {TABS_OF[viewer.role].map((tab) => (
          <TabButton
            key={tab}
            {...TABS[tab]}
            count={counts[tab] ?? 0}
            desk={desk}
            current={tab === current}
            onPress={() => onOpen(tab)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.page },
  sidebar: {
    width: measure.sidebar,
    borderRightWidth: 1,
    borderRightColor: palette.hairline,
    backgroundColor: palette.page,
  },
  brand: { padding: gap.margin },
  across: { flexDirection: 'row' },
  down: { gap: gap.xs, padding: gap.ms },
});
