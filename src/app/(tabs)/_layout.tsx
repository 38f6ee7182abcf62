import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactElement } from 'react';

import { ArTabButton } from '~/components/map/ar-tab-button';
import { MapSelectionProvider } from '~/components/map/map-selection';
import { DraftRecoveryDialog } from '~/components/editor/draft-recovery';
import { renderTabScreen } from '~/components/navigation/render-tab-screen';
import { TAB_ROUTES, TabStrip } from '~/components/navigation/tab-strip';

export default function TabNavigatorLayout(): ReactElement {
  return (
    <MapSelectionProvider>
      <Tabs style={{ flex: 1 }}>
        <TabSlot renderFn={renderTabScreen} style={{ flex: 1 }} />
        <TabStrip arButton={<ArTabButton />} />
        <DraftRecoveryDialog />
        {/* The router reads the tabs from this list, and TabStrip draws them. */}
        <TabList style={{ display: 'none' }}>
          {TAB_ROUTES.map(({ name, href }) => (
            <TabTrigger key={name} name={name} href={href} />
          ))}
        </TabList>
      </Tabs>
    </MapSelectionProvider>
  );
}
