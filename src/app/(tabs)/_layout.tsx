import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactElement } from 'react';

import { TAB_ROUTES, TabStrip } from '~/components/navigation/tab-strip';

export default function TabNavigatorLayout(): ReactElement {
  return (
    <Tabs style={{ flex: 1 }}>
      <TabSlot style={{ flex: 1 }} />
      <TabStrip arButton={null} />
      {/* The router reads the tabs from this list, and TabStrip draws them. */}
      <TabList style={{ display: 'none' }}>
        {TAB_ROUTES.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  );
}
