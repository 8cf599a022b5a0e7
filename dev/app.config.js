module.exports = {
  name: "Piecewise",
  slug: "piecewise-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};
