import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillTabBar, type TabItem } from '../components';
import type { TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, Pick<TabItem, 'icon' | 'activeIcon'>> = {
  Account: { icon: 'person-outline', activeIcon: 'person' },
  Analytics: { icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  Issues: { icon: 'alert-circle-outline', activeIcon: 'alert-circle' },
  Live: { icon: 'pulse-outline', activeIcon: 'pulse' },
  Messages: { icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  Reports: { icon: 'document-text-outline', activeIcon: 'document-text' },
  Setup: { icon: 'grid-outline', activeIcon: 'grid' },
  Tonight: { icon: 'moon-outline', activeIcon: 'moon' },
};

function isTabName(name: string): name is TabName {
  return name in TAB_ICONS;
}

/** Draws a tab navigator's routes. A route's `tabBarBadge` option is its badge count. */
export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const tabs = state.routes.flatMap(({ key, name }) =>
    isTabName(name)
      ? {
          ...TAB_ICONS[name],
          key,
          label: t(`tabs.${name}`),
          badgeCount: Number(descriptors[key]?.options.tabBarBadge ?? 0),
        }
      : [],
  );

  function selectTab(key: string): void {
    const route = state.routes.find(candidate => candidate.key === key);
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (route && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <PillTabBar
      tabs={tabs}
      activeKey={state.routes[state.index]?.key ?? ''}
      onSelect={selectTab}
    />
  );
}
