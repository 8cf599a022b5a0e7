const sharedColors = {
  primary: "#CF430D",
  onPrimary: "#FFFFFF",
  chartBar: "#F16733",
  scrim: "#0B0D11",
  // The gradient cards and toasts are dark in both schemes.
  gradientInset: "rgba(0, 0, 0, 0.2)",
  gradientDecoration: "rgba(0, 0, 0, 0.06)",
  successOnWhite: "#0A7346",
  dangerOnWhite: "#B4233C",
  toastText: "#FFFFFF",
  toastAction: "#FF9368",
  toastSuccess: "#5BD79B",
  toastDanger: "#FF8C9C",
};

export const colorSchemes = {
  light: {
    ...sharedColors,
    background: "#F4F6F9",
    surface: "#FFFFFF",
    surfaceMuted: "#EDF0F4",
    surfaceSelected: "#FFFFFF",
    surfaceRaised: "#FFFFFF",
    border: "#E3E7ED",
    switchTrack: "#8A93A1",
    text: "#1A1D26",
    textMuted: "#5B6472",
    primaryText: "#B93A08",
    primaryTint: "#FFEDE3",
    success: "#0A7346",
    successTint: "#DFF5E9",
    danger: "#B4233C",
    dangerTint: "#FDE8EB",
    warning: "#855600",
    warningTint: "#FFF3D6",
    chartBarMuted: "#FFC9B0",
    chartLine: "#1D4ED8",
    toast: "#1A1D26",
  },
  dark: {
    ...sharedColors,
    background: "#101216",
    surface: "#1B1E25",
    surfaceMuted: "#272B34",
    surfaceSelected: "#414755",
    surfaceRaised: "#272B34",
    border: "#2F343F",
    switchTrack: "#6B7382",
    text: "#F3F4F6",
    textMuted: "#A3AAB7",
    primaryText: "#FF9368",
    primaryTint: "#3A2218",
    success: "#5BD79B",
    successTint: "#143326",
    danger: "#FF8C9C",
    dangerTint: "#3D1B22",
    warning: "#F5C65A",
    warningTint: "#382C10",
    chartBarMuted: "#7A3D24",
    chartLine: "#7FB0FF",
    toast: "#353A46",
  },
};

export const gradients = {
  running: ["#B02E05", "#D1460E"],
  paused: ["#2B3342", "#4A5568"],
  overTarget: ["#6E1229", "#A81F3D"],
};

export const shadows = {
  card: "0 2px 12px rgba(16, 18, 22, 0.05)",
  control: "0 1px 4px rgba(16, 18, 22, 0.14)",
  floating: "0 8px 20px rgba(16, 18, 22, 0.2)",
  primary: "0 4px 14px rgba(207, 67, 13, 0.35)",
};

export const liveActivityColors = {
  background: "#16181D",
  text: colorSchemes.dark.text,
  textMuted: colorSchemes.dark.textMuted,
  accent: colorSchemes.dark.primaryText,
  progress: sharedColors.chartBar,
  logo: "#D1460E",
  success: colorSchemes.dark.success,
  danger: colorSchemes.dark.danger,
};
