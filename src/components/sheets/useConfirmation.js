import { useTranslation } from "react-i18next";

import Button from "../Button";
import { useOpenSheet } from "./SheetProvider";
import SheetTitle from "./SheetTitle";

function ConfirmSheet({ confirmTitle, cancelTitle, onClose, ...titleProps }) {
  const { t } = useTranslation();
  const variant = titleProps.tone === "danger" ? "danger" : "primary";
  return (
    <>
      <SheetTitle {...titleProps} />
      {confirmTitle && (
        <Button variant={variant} title={confirmTitle} onPress={() => onClose(true)} />
      )}
      <Button variant="muted" title={cancelTitle ?? t("common.cancel")} onPress={() => onClose()} />
    </>
  );
}

/**
 * Returns `askConfirmation(props)`, which resolves whether the user confirmed. Without a
 * `confirmTitle` the sheet only informs.
 */
export default function useConfirmation() {
  const openSheet = useOpenSheet();
  return async (props) => (await openSheet(ConfirmSheet, props)) === true;
}
