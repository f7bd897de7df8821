import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSession } from '../hooks/useSession';
import type { TabRoutes } from '../types/navigation';
import { TAB_LAYOUTS, TABS } from './tab-layouts';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RoleTabs(): ReactElement {
  const { tabNames, raisedButton } = TAB_LAYOUTS[useSession().membership.role];
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} raisedButton={raisedButton} />}
    >
      {tabNames.map(name => (
        <Tabs.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tabs.Navigator>
  );
}
