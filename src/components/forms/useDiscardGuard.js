import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import useConfirmation from "../sheets/useConfirmation";

/**
 * Asks before the screen closes while `hasChanges`. Returns `closeScreen(action)`, which closes it
 * without asking, by default with "go back".
 */
export default function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isClosingRef.current ||
      (await askConfirmation({
        icon: "create-outline",
        tone: "danger",
        title: t("discard.title"),
        message: t("discard.message"),
        confirmTitle: t("discard.confirm"),
        cancelTitle: t("discard.cancel"),
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return (action = CommonActions.goBack()) => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.dispatch(action);
  };
}
