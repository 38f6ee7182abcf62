import { usePathname } from 'expo-router';
import { TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SlidingHighlight } from '~/components/ui/sliding-highlight';
import { Typography } from '~/components/ui/typography';
import { usePalette } from '~/theme/theme-provider';

import { AR_BUTTON_OVERHANG_PX, TAB_ROW_HEIGHT_PX, useTabBarInset } from './use-tab-bar-inset';

export const TAB_ROUTES = [
  { name: 'map', href: '/', icon: MapIcon },
  { name: 'projects', href: '/projects', icon: FolderOpen },
  { name: 'info', href: '/info', icon: Info },
] as const;

interface TabItemProps extends TabTriggerSlotProps {
  icon: LucideIcon;
  label: string;
}

function TabItem({ icon: Icon, label, isFocused, onPress, testID }: TabItemProps): ReactElement {
  const color = isFocused ? 'primary' : 'text-muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      testID={testID}
      className="flex-1 items-center justify-center gap-1 active:opacity-60"
    >
      <Icon size={22} color={usePalette()[color]} />
      {/* Tab labels keep their size, as the system's do, since three must fit beside the AR button. */}
      <Typography variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Typography>
    </Pressable>
  );
}

/** The tab bar. `arButton` sits at its end and rises above its top edge. */
export function TabStrip({ arButton }: { arButton: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const barHeightPx = useTabBarInset();
  const pathname = usePathname();
  const routeIndex = TAB_ROUTES.findIndex(({ href }) => href === pathname);
  // The highlight stays on the last tab while another screen is pushed above the tabs.
  const [selectedIndex, setSelectedIndex] = useState(routeIndex);
  if (routeIndex >= 0 && routeIndex !== selectedIndex) setSelectedIndex(routeIndex);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0"
      style={{ paddingTop: AR_BUTTON_OVERHANG_PX }}
    >
      <View
        className="-mx-px -mb-px rounded-t-xl border border-border bg-surface pl-2.5 pr-[84px]"
        style={{ height: barHeightPx }}
      >
        <View role="tablist" className="flex-row" style={{ height: TAB_ROW_HEIGHT_PX }}>
          <SlidingHighlight
            selectedIndex={selectedIndex}
            itemCount={TAB_ROUTES.length}
            className="my-[7px] rounded-md"
          />
          {TAB_ROUTES.map(({ name, icon }) => (
            <TabTrigger key={name} name={name} asChild>
              <TabItem icon={icon} label={t(`common.tabs.${name}`)} testID={`tab-${name}`} />
            </TabTrigger>
          ))}
        </View>
      </View>
      <View className="absolute right-4 top-0">{arButton}</View>
    </View>
  );
}
