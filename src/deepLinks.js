// The link that a tap on the live activity opens.
export const TODAY_URL = "piecewise://today";
