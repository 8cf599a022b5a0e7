import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import useConfirmation from "../sheets/useConfirmation";

/**
 * Asks before the screen closes while `hasChanges`, and keeps it open while `isSaving`. Returns
 * `closeScreen(action)`, which closes it regardless, by default with "go back".
 */
export default function useDiscardGuard(hasChanges, { isSaving = false } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const isClosingRef = useRef(false);

  const confirmDiscard = () =>
    askConfirmation({
      icon: "create-outline",
      tone: "danger",
      title: t("discard.title"),
      message: t("discard.message"),
      confirmTitle: t("discard.confirm"),
      cancelTitle: t("discard.cancel"),
    });

  usePreventRemove(hasChanges || isSaving, async ({ data }) => {
    const canClose = isClosingRef.current || (!isSaving && (await confirmDiscard()));
    if (canClose) navigation.dispatch(data.action);
  });

  return (action = CommonActions.goBack()) => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.dispatch(action);
  };
}
