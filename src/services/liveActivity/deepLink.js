export const TODAY_URL = "piecewise://today";
