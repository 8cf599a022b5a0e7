import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { ErrorBoundary, iconFontAssets, Screen } from "./components";
import { useLiveActivity } from "./features/liveActivity";
import { useDayChange } from "./features/periods";
import { useLatePurchases } from "./features/support";
import RootNavigator from "./navigators/RootNavigator";
import { selectLaunchStatus } from "./redux/selectors/state";
import { launchApp } from "./redux/thunks/lifecycle";
import FailureScreen from "./screens/FailureScreen";
import { fontAssets } from "./theme";

function RenderFailureScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      reason="renderError"
      retryTitle={t("recovery.backToToday")}
      onRetry={onRetry}
      onRestored={onRetry}
    />
  );
}

function LoadedApp() {
  useDayChange();
  useLiveActivity();
  useLatePurchases();
  return <RootNavigator />;
}

/** Keeps the splash screen until fonts and data have loaded, then shows the app or the failure. */
export default function AppContent() {
  const dispatch = useDispatch();
  const status = useSelector(selectLaunchStatus);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const isSettled = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return <Screen />;
  if (status !== "ready") {
    return <FailureScreen reason={status} onRetry={() => dispatch(launchApp())} />;
  }
  return (
    <ErrorBoundary Fallback={RenderFailureScreen}>
      <LoadedApp />
    </ErrorBoundary>
  );
}
