import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { colorSchemes } from "./colors";

const SchemeContext = createContext("light");

/** Holds the one subscription to the system's colour scheme. */
export function ThemeProvider({ children }) {
  const schemeName = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={schemeName}>{children}</SchemeContext>;
}

export const useSchemeName = () => useContext(SchemeContext);

export const useColors = () => colorSchemes[useSchemeName()];

/** Returns a hook that gives the style sheet of `getStyles(colors)` for the current scheme. */
export function createUseStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(colorSchemes.light)),
    dark: StyleSheet.create(getStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
