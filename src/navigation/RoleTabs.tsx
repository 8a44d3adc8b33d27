import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';

import type { Role } from '../domain';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AnalyticsScreen } from '../screens/Analytics/AnalyticsScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { IssuesScreen } from '../screens/Issues/IssuesScreen';
import { PorterIssuesScreen } from '../screens/Issues/PorterIssuesScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { PorterHomeScreen } from '../screens/PorterHome/PorterHomeScreen';
import { ReportsTabScreen } from '../screens/Reports/ReportsScreen';
import { SetupScreen } from '../screens/Setup/SetupScreen';
import { useIssueCounts } from '../services/issueQueries';
import {
  usePorterUnreadMessageCount,
  useUnreadMessageCount,
} from '../services/messageQueries';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const navigatorProps = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

function PorterTabs(): ReactElement {
  const unreadMessageCount = usePorterUnreadMessageCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Tonight" component={PorterHomeScreen} />
      <Tab.Screen name="Issues" component={PorterIssuesScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

function AdminTabs(): ReactElement {
  const { data: issueCounts } = useIssueCounts();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Live" component={DashboardScreen} />
      <Tab.Screen
        name="Issues"
        component={IssuesScreen}
        options={{ tabBarBadge: issueCounts?.unresolvedCount }}
      />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Setup" component={SetupScreen} />
    </Tab.Navigator>
  );
}

function ManagerTabs(): ReactElement {
  const { data: issueCounts } = useIssueCounts();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Live" component={DashboardScreen} />
      <Tab.Screen
        name="Issues"
        component={IssuesScreen}
        options={{ tabBarBadge: issueCounts?.unacknowledgedCount }}
      />
      <Tab.Screen name="Reports" component={ReportsTabScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}

export const TABS_BY_ROLE: Record<Role, ComponentType> = {
  porter: PorterTabs,
  admin: AdminTabs,
  manager: ManagerTabs,
};
