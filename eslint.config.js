const fs = require("node:fs");
const path = require("node:path");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

// The entries of src/ that each directory may import, besides itself.
const ALLOWED_IMPORTS = {
  navigators: ["screens", "features", "redux", "components", "theme", "deepLinks.js"],
  screens: ["features", "redux", "components", "helpers", "domain", "theme"],
  features: ["redux", "components", "helpers", "domain", "theme", "locales"],
  redux: ["helpers", "domain"],
  components: ["helpers", "domain", "theme"],
  services: ["domain", "theme", "deepLinks.js"],
  helpers: ["domain"],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers],
}));

const featureNames = fs.readdirSync(path.join(__dirname, "src/features"));
const featureZones = featureNames.map((featureName) => ({
  target: [
    "./src/App.js",
    "./src/AppContent.js",
    "./src/navigators",
    "./src/screens",
    ...featureNames.filter((name) => name !== featureName).map((name) => `./src/features/${name}`),
  ],
  from: `./src/features/${featureName}`,
  except: ["index.js"],
  message: "Import a feature through its index.js.",
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "coverage/"] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-shadow": "error",
      "prefer-const": "error",
      "sort-imports": ["error", { ignoreCase: true, ignoreDeclarationSort: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "parent", ["sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, { target: "./src", from: ["./dev", "./test"] }] },
      ],
    },
  },
  {
    files: ["src/redux/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)" }] }] },
  },
  {
    files: ["src/{domain,helpers}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo|redux)" }] }],
    },
  },
  {
    files: ["**/*.test.js", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly" } },
  },
  {
    files: ["**/*.config.js", "{bench,e2e,plugins,scripts}/**"],
    languageOptions: { globals: globals.node },
  },
]);
