const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

// Android traverses each domain separately, so excluding "root" does not cover the others.
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

function writeRulesFile(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return modConfig;
}

function setRulesAttribute(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup="false"` no longer disables device-to-device transfer. */
module.exports = function withoutDataExtraction(config) {
  const configWithRulesFile = withDangerousMod(config, ["android", writeRulesFile]);
  return withAndroidManifest(configWithRulesFile, setRulesAttribute);
};
