import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

import AddRunScreen from "../screens/AddRunScreen";
import BackupScreen from "../screens/BackupScreen";
import CurrencyScreen from "../screens/CurrencyScreen";
import DayDetailScreen from "../screens/DayDetailScreen";
import DayStartScreen from "../screens/DayStartScreen";
import DisruptionEditorScreen from "../screens/DisruptionEditorScreen";
import EditRunListScreen from "../screens/EditRunListScreen";
import JobEditorScreen from "../screens/JobEditorScreen";
import NewRunScreen from "../screens/NewRunScreen";
import PayComponentEditorScreen from "../screens/PayComponentEditorScreen";
import PayComponentsScreen from "../screens/PayComponentsScreen";
import PayslipScreen from "../screens/PayslipScreen";
import PeriodComparisonScreen from "../screens/PeriodComparisonScreen";
import PeriodStartScreen from "../screens/PeriodStartScreen";
import RecoveryScreen from "../screens/RecoveryScreen";
import RunDetailScreen from "../screens/RunDetailScreen";
import SetupScreen from "../screens/SetupScreen";
import TargetWageScreen from "../screens/TargetWageScreen";
import { renderDeferred, renderImmediately } from "./screenLayouts";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

export default function StackNavigator() {
  const isMotionReduced = useReducedMotion();
  // Forms slide up but are not native modals, which would cover the app's sheets and toasts.
  const formOptions = {
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
    animationDuration: 250,
  };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderDeferred}>
      <Stack.Screen name="Tabs" component={TabNavigator} layout={renderImmediately} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="PayComponents" component={PayComponentsScreen} />
      <Stack.Screen name="PeriodComparison" component={PeriodComparisonScreen} />
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Group screenOptions={formOptions}>
        <Stack.Screen name="AddRun" component={AddRunScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="DayStart" component={DayStartScreen} />
        <Stack.Screen name="DisruptionEditor" component={DisruptionEditorScreen} />
        <Stack.Screen name="EditRunList" component={EditRunListScreen} />
        <Stack.Screen name="JobEditor" component={JobEditorScreen} />
        <Stack.Screen name="NewRun" component={NewRunScreen} />
        <Stack.Screen name="PayComponentEditor" component={PayComponentEditorScreen} />
        <Stack.Screen name="Payslip" component={PayslipScreen} />
        <Stack.Screen name="PeriodStart" component={PeriodStartScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="TargetWage" component={TargetWageScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
