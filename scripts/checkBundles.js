// Exports the production bundles for iOS and Android and checks their modules and fonts.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { PROJECT_ROOT, createTemporaryDirectory, runExpoBinary } = require("./expoProcess");

const PLATFORMS = ["ios", "android"];
// Source map paths start at the project root.
const NON_PRODUCTION_PATTERN = /^\/(dev|test)\/|^\/src\/.*(\/__fixtures__\/|\.test\.js$)/;
const FONT_FILE_PATTERN = /\.(ttf|otf|woff2?)$/;
const ICON_FONT_NAME = "Ionicons.ttf";

const outputDirectory = createTemporaryDirectory();
const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

function exportBundles() {
  const args = ["export", "--output-dir", outputDirectory, "--source-maps", "--dump-assetmap"];
  for (const platform of PLATFORMS) args.push("--platform", platform);
  // The Hermes compiler has no Linux build for Arm.
  if (process.arch.startsWith("arm")) args.push("--no-bytecode");
  runExpoBinary("cli", args, PROJECT_ROOT);
}

function checkModules(platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, "metadata.json"));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);

  // A change in the path format would otherwise make the pattern match nothing and pass.
  assert.ok(sources.includes("/index.js"), `The ${platform} source map does not list /index.js`);
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  assert.deepEqual(unexpectedSources, [], `The ${platform} bundle contains ${unexpectedSources}`);

  const sizeMb = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`);
}

function checkFonts() {
  const assets = Object.values(readJson(path.join(outputDirectory, "assetmap.json")));
  const selectFonts = (names) => names.filter((name) => FONT_FILE_PATTERN.test(name)).sort();
  const bundledFonts = selectFonts(assets.map((asset) => `${asset.name}.${asset.type}`));
  const appFileNames = fs.readdirSync(path.join(PROJECT_ROOT, "assets/fonts"));

  assert.deepEqual(bundledFonts, selectFonts([...appFileNames, ICON_FONT_NAME]));
  console.log(`fonts: ${bundledFonts.join(", ")}`);
}

exportBundles();
PLATFORMS.forEach(checkModules);
checkFonts();
