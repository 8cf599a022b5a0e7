const os = require("node:os");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const defaultConfig = getDefaultConfig(__dirname);
const { transformer } = defaultConfig;

module.exports = {
  ...defaultConfig,
  // Terser's compress pass takes most of the minifier's time, and saves few bytes.
  transformer: {
    ...transformer,
    minifierConfig: { ...transformer.minifierConfig, compress: false },
  },
  // Metro's default is a single worker on two cores.
  maxWorkers: Math.min(os.availableParallelism(), 8),
  watchFolders: [path.resolve(__dirname, "..")],
};
