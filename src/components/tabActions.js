import { StackActions } from "@react-navigation/native";

/** Returns the navigation action that closes every stack screen and shows the tab `tabName`. */
export const createShowTabAction = (tabName, params = {}) =>
  StackActions.popTo("Tabs", { screen: tabName, params });
