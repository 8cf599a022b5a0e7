// Each weight is a family of its own, since Android does not pick a bundled file by `fontWeight`.
export const fontAssets = {
  "Inter-Medium": require("../../assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("../../assets/fonts/Inter-SemiBold.ttf"),
  "Inter-Bold": require("../../assets/fonts/Inter-Bold.ttf"),
  "Inter-ExtraBold": require("../../assets/fonts/Inter-ExtraBold.ttf"),
};

const TABULAR = { fontVariant: ["tabular-nums"] };

const createVariant = (weight, fontSize, lineHeight) => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
});

export const typography = {
  timer: { ...createVariant("ExtraBold", 54, 64), ...TABULAR, letterSpacing: -2 },
  display: { ...createVariant("ExtraBold", 36, 43), ...TABULAR, letterSpacing: -1.2 },
  title: { ...createVariant("ExtraBold", 26, 32), letterSpacing: -0.6 },
  metric: { ...createVariant("Bold", 20, 26), letterSpacing: -0.2 },
  heading: createVariant("Bold", 17, 22),
  input: createVariant("Medium", 16, 21),
  button: createVariant("Bold", 16, 20),
  bodyStrong: createVariant("SemiBold", 15, 20),
  body: createVariant("Medium", 15, 21),
  buttonSmall: createVariant("Bold", 14, 18),
  label: createVariant("SemiBold", 13, 17),
  caption: createVariant("Medium", 13, 17),
  overline: { ...createVariant("Bold", 12, 16), letterSpacing: 0.4, textTransform: "uppercase" },
  small: createVariant("SemiBold", 11, 14),
};
