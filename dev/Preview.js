import "./preview.css";

import { useWindowDimensions } from "react-native";
import { SafeAreaInsetsContext, SafeAreaProvider } from "react-native-safe-area-context";

import App from "../src/App";
import DevPanel from "./DevPanel";
import { services } from "./services";

const MIN_PANEL_WINDOW_WIDTH = 760;
const PHONE_FRAME_INSETS = { top: 36, right: 0, bottom: 20, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The app alone at phone width, and in a phone frame beside the dev panel in a wide window. */
export default function Preview() {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div className={isWide ? "preview wide" : "preview"}>
      <main className="phone">
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={isWide ? PHONE_FRAME_INSETS : NO_INSETS}>
            <App services={services} />
          </SafeAreaInsetsContext>
        </SafeAreaProvider>
      </main>
      {isWide && <DevPanel />}
    </div>
  );
}
