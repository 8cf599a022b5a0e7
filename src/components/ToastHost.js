import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { createUseStyles, radius, shadows, spacing } from "../theme";
import FixedBar from "./FixedBar";
import Icon from "./Icon";
import Text from "./Text";
import { hideToast } from "./toast";
import Touchable from "./Touchable";

// Clears the tab bar with its raised button, and a form's save button.
const BOTTOM_OFFSET = 92;

const TOAST_CONFIG = { app: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

function ToastCard({ title, message, isError, onUndo }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleUndo() {
    hideToast();
    return onUndo();
  }

  return (
    <FixedBar style={styles.toast}>
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        color={isError ? "toastDanger" : "toastSuccess"}
        size={24}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="toastText">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color="toastText">
            {message}
          </Text>
        )}
      </View>
      {onUndo && (
        <Touchable label={t("common.undo")} onPress={handleUndo} style={styles.undo}>
          <Text variant="button" color="toastAction">
            {t("common.undo")}
          </Text>
        </Touchable>
      )}
    </FixedBar>
  );
}

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}

const useStyles = createUseStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.md,
    minHeight: 60,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  undo: { alignItems: "flex-end", justifyContent: "center" },
}));
