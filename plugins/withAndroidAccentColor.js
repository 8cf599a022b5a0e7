const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

const createColorMod = (value) => (modConfig) => {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: COLOR_NAME,
    value,
  });
  return modConfig;
};

function setThemeAccent(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/**
 * Replaces AppCompat's teal in the date and time dialogs and the text selection handles.
 * The plugin of datetimepicker is not used: its styles have a light parent theme in dark mode too.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, setThemeAccent],
  ]);
};
