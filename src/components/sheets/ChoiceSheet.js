import { useTranslation } from "react-i18next";

import Button from "../Button";
import Icon from "../Icon";
import IconBadge from "../IconBadge";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";
import SheetTitle from "./SheetTitle";

/**
 * Closes with the `value` of one of `choices`, each `{ value, icon, title, subtitle }`. The one with
 * `currentValue` is marked.
 */
export default function ChoiceSheet({
  choices,
  currentValue,
  cancelTitle,
  onClose,
  ...titleProps
}) {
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
            trailing={
              value === currentValue && (
                <Icon name="checkmark-circle" color="primaryText" size={24} />
              )
            }
            touchableProps={{ accessibilityState: { selected: value === currentValue } }}
            onPress={() => onClose(value)}
          />
        </RowGroup>
      ))}
      <Button variant="link" title={cancelTitle ?? t("common.cancel")} onPress={() => onClose()} />
    </>
  );
}
