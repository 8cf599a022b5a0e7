import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 10_000;

/** Shows and announces a toast. With `onUndo` it has an Undo button and stays longer. */
export function showToast({ title, message, isError = false, onUndo }) {
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join(". "));
  Toast.show({
    type: "app",
    visibilityTime: onUndo || isError ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    props: { title, message, isError, onUndo },
  });
}

export const hideToast = () => Toast.hide();
