import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Linking } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "./src/App";
import { appState } from "./src/services/appState";
import { datePicker } from "./src/services/datePicker";
import { files } from "./src/services/files";
import { haptics } from "./src/services/haptics";
import { createLiveActivity } from "./src/services/liveActivity";
import { getLocale } from "./src/services/locale";
import { createPurchaseService } from "./src/services/purchase";
import { createStorage } from "./src/services/storage";

const services = {
  appState,
  appVersion: Constants.expoConfig.version,
  clock: { getNow: Date.now },
  createId: randomUUID,
  datePicker,
  files,
  getLocale,
  haptics,
  liveActivity: createLiveActivity(),
  openSystemSettings: () => Linking.openSettings(),
  purchase: createPurchaseService(),
  safetyStorage: createStorage("piecewise-safety"),
  storage: createStorage("piecewise"),
};

function Root() {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

preventAutoHideAsync();
registerRootComponent(Root);
