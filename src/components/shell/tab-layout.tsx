import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Surface } from '@/components/ui/surface';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

const TABS = [
  { name: 'home', label: 'shell.tabs.home', icon: House },
  { name: 'my-trips', label: 'shell.tabs.trips', icon: Route },
  { name: 'settings', label: 'shell.tabs.settings', icon: Settings },
] as const;

export function TabLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isInline = useLayout().isShort && width > height;
  const current = state.routes[state.index]?.name;
  return (
    <Surface
      fill="page"
      role="navigation"
      aria-label={Platform.OS === 'web' ? t('shell.tabs.label') : undefined}
      className="border-t border-line"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ name, label, icon }) => {
          const isCurrent = name === current;
          return (
            <Tappable
              key={name}
              role="tab"
              label={t(label)}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name)}
              className={`focus-inside flex-1 items-center justify-center rounded-2xl py-2 ${isInline ? 'flex-row gap-2' : 'gap-1'}`}
            >
              <Surface fill={isCurrent ? 'action' : 'page'} className="rounded-full px-5 py-1">
                <Icon icon={icon} size={22} tone="muted" />
              </Surface>
              <Text
                variant="tab"
                tone={isCurrent ? 'action' : 'muted'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {t(label)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Surface>
  );
}
