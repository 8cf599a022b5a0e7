import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import JobsScreen from "../screens/JobsScreen";
import PeriodScreen from "../screens/PeriodScreen";
import SettingsScreen from "../screens/SettingsScreen";
import TodayScreen from "../screens/TodayScreen";
import { renderDeferred } from "./screenLayouts";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Period" component={PeriodScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} layout={renderDeferred} />
    </Tabs.Navigator>
  );
}
