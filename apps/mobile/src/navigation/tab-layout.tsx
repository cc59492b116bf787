import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar, TABS } from './tab-bar.tsx';

export function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
