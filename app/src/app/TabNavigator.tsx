import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/AccountScreen';
import { OrdersScreen } from '../screens/OrdersScreen';
import type { TabRoutes } from '../shared/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
    <Tabs.Screen name="Orders" component={OrdersScreen} />
    <Tabs.Screen name="Account" component={AccountScreen} />
  </Tabs.Navigator>
);
