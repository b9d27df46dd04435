import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, type TabName, TABS, TABS_OF } from '@/components/shell';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useWorkspace } from '@/lib/workspace';

export default function TabsLayout(): ReactElement {
  const own = TABS_OF[useWorkspace().viewer.role];
  const tabBarPosition = useIsDesk() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onOpen={(tab) => navigation.navigate(tab)}
        />
      )}
    >
      {(Object.keys(TABS) as TabName[]).map((tab) => (
        <Tabs.Protected key={tab} guard={own.includes(tab)}>
          <Tabs.Screen name={tab} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
