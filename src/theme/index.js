export { gradients, shadows } from "./colors";
export { radius, size, spacing } from "./scales";
export { createUseStyles, ThemeProvider, useColors, useSchemeName } from "./ThemeProvider";
export { fontAssets, typography } from "./typography";
