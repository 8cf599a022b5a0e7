import { createContext, useContext } from "react";

export const FormattersContext = createContext(null);

/** Returns the number and date formatters, the device's locale fields and the currency symbol. */
export const useFormatters = () => useContext(FormattersContext);
