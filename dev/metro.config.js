const os = require("node:os");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

module.exports = {
  ...getDefaultConfig(__dirname),
  // Metro's default is a single worker on two cores.
  maxWorkers: Math.min(os.availableParallelism(), 8),
  watchFolders: [path.resolve(__dirname, "..")],
};
