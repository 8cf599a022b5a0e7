import { useEffect, useState } from "react";

import { useServices } from "../../../components";

/** Reads the locale again on foreground, since Android changes it without restarting the app. */
export default function useDeviceLocale() {
  const { appState, getLocale } = useServices();
  const [locale, setLocale] = useState(getLocale);

  useEffect(
    () =>
      appState.subscribe(() => {
        const latestLocale = getLocale();
        if (JSON.stringify(latestLocale) !== JSON.stringify(locale)) setLocale(latestLocale);
      }),
    [appState, getLocale, locale],
  );

  return locale;
}
