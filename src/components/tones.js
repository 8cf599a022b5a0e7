import { getBalanceSign } from "../helpers/durationFormat";

/** Pairs of colour names whose contrast is at least 4.5:1 in both schemes. */
export const TONES = {
  primary: { fill: "primary", content: "onPrimary" },
  tint: { fill: "primaryTint", content: "primaryText" },
  surface: { fill: "surface", content: "text" },
  muted: { fill: "surfaceMuted", content: "text" },
  success: { fill: "successTint", content: "success" },
  warning: { fill: "warningTint", content: "warning" },
  danger: { fill: "dangerTint", content: "danger" },
  onGradient: { fill: "gradientInset", content: "onPrimary" },
  successOnGradient: { fill: "onPrimary", content: "successOnWhite" },
  dangerOnGradient: { fill: "onPrimary", content: "dangerOnWhite" },
};

export function getSignTone(value) {
  if (value === 0) return "muted";
  return value > 0 ? "success" : "danger";
}

export const getSignColor = (value) => TONES[getSignTone(value)].content;

export const getBalanceColor = (balanceMs) => getSignColor(getBalanceSign(balanceMs));
