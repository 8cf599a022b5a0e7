import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider } from "react-redux";

import AppContent from "./AppContent";
import { ServicesContext, ToastHost } from "./components";
import { LocaleProvider } from "./features/settings";
import { createStore } from "./redux/store";
import { ThemeProvider } from "./theme";

/** The entry point provides `services` and the safe area. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <LocaleProvider>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <AppContent />
                <ToastHost />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </LocaleProvider>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
