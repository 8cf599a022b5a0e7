// Packages that ship ES modules or JSX, which Jest has to transform.
const UNTRANSPILED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "@reduxjs",
  "@gorhom",
  "immer",
  "react-redux",
  "standard-navigation",
];

// Those of them that need no Babel plugin in tests. Babel would spend most of a first run on them.
const ESBUILD_PACKAGES = [
  "@react-navigation",
  "@reduxjs",
  "immer",
  "react-native-gesture-handler(?!/src/components/ReanimatedSwipeable)",
  "react-native-reanimated",
  "react-native-screens",
  "react-native-svg",
  "react-native-toast-message",
  "react-redux",
];

const ESBUILD_TRANSFORM = {
  [`/node_modules/(${ESBUILD_PACKAGES.join("|")})/.*\\.[jt]sx?$`]:
    "<rootDir>/test/setup/esbuildTransformer.js",
};

const LOGIC_TESTS = [
  "**/src/{domain,helpers,locales,redux}/**/*.test.js",
  "**/test/store/*.test.js",
];

const commonOptions = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/modules"],
  testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/react-native/Libraries/Renderer/implementations/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/setup/runtime.js"],
};

const createPhoneProject = (platform, testMatch) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  // The preset adds Babel for every other file.
  transform: ESBUILD_TRANSFORM,
  // The file that Metro picks. The worklets plugin misses the gestures in the CommonJS build.
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFilesAfterEnv: [
    ...commonOptions.setupFilesAfterEnv,
    "<rootDir>/test/setup/nativeModules.js",
  ],
});

module.exports = {
  maxWorkers: "100%",
  testSequencer: "<rootDir>/test/setup/AcceptanceFirstSequencer.js",
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: "logic",
      transform: { ...ESBUILD_TRANSFORM, "\\.js$": "babel-jest" },
      testMatch: LOGIC_TESTS,
    },
    createPhoneProject("ios", [
      "**/*.test.js",
      "!**/*.android.test.js",
      ...LOGIC_TESTS.map((pattern) => `!${pattern}`),
    ]),
    createPhoneProject("android", ["**/*.android.test.js", "**/test/acceptance/*.test.js"]),
  ],
};
