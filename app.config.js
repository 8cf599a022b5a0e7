const { version } = require("./package.json");

const BUNDLE_ID = "com.piecewise.app";
// Both stores reject an upload that reuses a build number.
const BUILD_NUMBER = 2;
// Must equal the id of the consumable in App Store Connect and in the Play Console.
const SUPPORT_PRODUCT_ID = "com.piecewise.app.support";

const LOGO_COLOR = "#D1460E";
const BACKGROUND_COLORS = { light: "#F4F6F9", dark: "#101216" };
const ACCENT_COLORS = { light: "#CF430D", dark: "#FF9368" };

module.exports = {
  name: "Piecewise",
  slug: "piecewise",
  scheme: "piecewise",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: LOGO_COLOR,
  ios: {
    bundleIdentifier: BUNDLE_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LOGO_COLOR,
    },
    allowBackup: false,
    // Expo's template requests these. The document picker and the share sheet need none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  extra: { supportProductId: SUPPORT_PRODUCT_ID },
  plugins: [
    ["expo-localization", { supportedLocales: ["en", "sv", "es"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: "./assets/splash-icon.png", backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ["./plugins/withAndroidAccentColor", ACCENT_COLORS],
    "./plugins/withoutDataExtraction",
    // Mods run in reverse order, so this entry has to precede expo-widgets.
    "./plugins/withoutPushEntitlement",
    [
      "expo-widgets",
      { bundleIdentifier: `${BUNDLE_ID}.widgets`, groupIdentifier: `group.${BUNDLE_ID}` },
    ],
  ],
};
