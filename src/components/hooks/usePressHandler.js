import { useContext, useRef } from "react";
import { I18nContext } from "react-i18next";

import { showToast } from "../toast";

export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls, since the first tap can put another control under the finger.
let recentTap = null;

const isSecondTap = (tap) =>
  recentTap !== null &&
  (tap.control === recentTap.control ||
    Math.hypot(tap.x - recentTap.x, tap.y - recentTap.y) < DOUBLE_TAP_RADIUS);

function recordTap(tap) {
  recentTap = tap;
  setTimeout(() => {
    if (recentTap === tap) recentTap = null;
  }, DOUBLE_TAP_INTERVAL_MS);
}

/**
 * Wraps `onPress` so that a double tap acts once (unless `isRepeatable`), an async handler does not
 * run twice at a time, and a rejection shows an error toast.
 */
export default function usePressHandler(onPress, isRepeatable) {
  // `useTranslation` would copy the i18next instance for every control.
  const { t } = useContext(I18nContext).i18n;
  const isPendingRef = useRef(false);

  return async (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const tap = { control: isPendingRef, x, y };
    if (isPendingRef.current || isSecondTap(tap)) return;
    if (!isRepeatable) recordTap(tap);

    isPendingRef.current = true;
    try {
      await onPress();
    } catch (error) {
      console.error(error);
      showToast({ isError: true, title: t("errors.actionTitle"), message: t("errors.actionText") });
    }
    isPendingRef.current = false;
  };
}
