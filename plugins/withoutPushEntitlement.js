const { withEntitlementsPlist } = require("expo/config-plugins");

/** Removes `aps-environment`, which expo-widgets adds even when push updates are disabled. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
