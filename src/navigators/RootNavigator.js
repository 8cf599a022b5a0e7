import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { Linking } from "react-native";

import { createShowTabAction, SheetProvider } from "../components";
import { TODAY_URL } from "../deepLinks";
import { WriteFailureBanner } from "../features/backup";
import { TourProvider } from "../features/tour";
import { useColors, useSchemeName } from "../theme";
import StackNavigator from "./StackNavigator";

function useNavigationTheme() {
  const baseTheme = useSchemeName() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
}

export default function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();

  // A cold start shows Today anyway, so the initial URL needs no handling.
  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (url === TODAY_URL) navigationRef.dispatch(createShowTabAction("Today"));
    });
    return () => subscription.remove();
  }, [navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <SheetProvider>
        <TourProvider>
          <WriteFailureBanner>
            <StackNavigator />
          </WriteFailureBanner>
        </TourProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
