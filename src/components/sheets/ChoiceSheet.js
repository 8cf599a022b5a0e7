import { useTranslation } from "react-i18next";

import Button from "../Button";
import IconBadge from "../IconBadge";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";
import SheetTitle from "./SheetTitle";

/** Closes with the `value` of one of `choices`, each `{ value, icon, title, subtitle }`. */
export default function ChoiceSheet({ choices, cancelTitle, onClose, ...titleProps }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle {...titleProps} />
      {choices.map(({ value, icon, title, subtitle }) => (
        <RowGroup key={title} isInset>
          <ListRow
            leading={<IconBadge icon={icon} tone="surface" />}
            title={title}
            subtitle={subtitle}
            trailing={null}
            onPress={() => onClose(value)}
          />
        </RowGroup>
      ))}
      <Button variant="link" title={cancelTitle ?? t("common.cancel")} onPress={() => onClose()} />
    </>
  );
}
