import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
