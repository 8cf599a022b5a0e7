// Generates the iOS and Android projects in a temporary copy and checks their configuration.
// It needs no platform SDK and compiles nothing.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, IOSConfig, XML } = require("expo/config-plugins");

const appConfig = require("../app.config");
const { PROJECT_ROOT, createTemporaryDirectory, runExpoBinary } = require("./expoProcess");

const PREBUILD_INPUTS = ["app.config.js", "package.json", "assets", "modules", "plugins"];
const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";
const APP_MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
const MODULE_MANIFEST_PATH = "modules/ongoing-notification/android/src/main/AndroidManifest.xml";

const EXPECTED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.POST_PROMOTED_NOTIFICATIONS",
  "android.permission.VIBRATE",
];

const EXPECTED_MODULE_CLASSES = {
  apple: ["StoreBillingModule", "WidgetsModule"],
  android: [
    "com.piecewise.ongoingnotification.OngoingNotificationModule",
    "com.piecewise.storebilling.StoreBillingModule",
  ],
};

const copyRoot = createTemporaryDirectory();
const resolvePath = (relativePath) => path.join(copyRoot, relativePath);
const readXml = (relativePath) => XML.readXMLAsync({ path: resolvePath(relativePath) });

function generateProjects() {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), resolvePath(name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), resolvePath("node_modules"), "junction");
  runExpoBinary("cli", ["prebuild", "--no-install"], copyRoot);
}

function checkWidgetTarget() {
  const project = IOSConfig.XcodeUtils.getPbxproj(copyRoot);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
  assert.match(target.productType, /app-extension/);

  const entryPath = resolvePath(`ios/${WIDGET_TARGET_NAME}/index.swift`);
  assert.match(fs.readFileSync(entryPath, "utf8"), /WidgetLiveActivity\(\)/);

  const infoPlist = fs.readFileSync(resolvePath(`ios/${appConfig.name}/Info.plist`), "utf8");
  assert.match(infoPlist, /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
}

async function checkEntitlements() {
  for (const targetName of [appConfig.name, WIDGET_TARGET_NAME]) {
    const { plist } = await readXml(`ios/${targetName}/${targetName}.entitlements`);
    const [entitlements] = plist.dict;
    assert.deepEqual(entitlements.key, ["com.apple.security.application-groups"]);
    assert.deepEqual(entitlements.array[0].string, [`group.${appConfig.ios.bundleIdentifier}`]);
  }
}

async function checkPermissions() {
  const manifests = await Promise.all([APP_MANIFEST_PATH, MODULE_MANIFEST_PATH].map(readXml));
  const permissions = manifests
    .flatMap(({ manifest }) => manifest["uses-permission"])
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"]);
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
}

async function checkBackupDisabled() {
  const manifest = await readXml(APP_MANIFEST_PATH);
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes["android:allowBackup"], "false");
  assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");

  const rules = await readXml("android/app/src/main/res/xml/data_extraction_rules.xml");
  for (const sectionName of ["cloud-backup", "device-transfer"]) {
    const [section] = rules["data-extraction-rules"][sectionName];
    const domains = section.exclude.map((element) => element.$.domain);
    assert.deepEqual(domains, ["root", "file", "database", "sharedpref", "external"]);
  }
}

function checkAutolinking() {
  for (const [platform, expectedClasses] of Object.entries(EXPECTED_MODULE_CLASSES)) {
    const args = ["resolve", "--platform", platform, "--json"];
    const linkedClasses = JSON.parse(runExpoBinary("autolinking", args, copyRoot))
      .modules.flatMap((linkedPackage) => linkedPackage.projects ?? [linkedPackage])
      .flatMap((project) => project.modules ?? [])
      .map((linkedModule) => linkedModule.class ?? linkedModule.classifier);
    for (const className of expectedClasses) {
      assert.ok(linkedClasses.includes(className), `${className} is not linked on ${platform}`);
    }
  }
}

async function main() {
  generateProjects();
  checkWidgetTarget();
  await checkEntitlements();
  await checkPermissions();
  await checkBackupDisabled();
  checkAutolinking();
  console.log("Prebuild passed: widget target, entitlements, permissions, backup, autolinking");
}

main();
