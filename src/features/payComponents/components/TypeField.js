import { useTranslation } from "react-i18next";

import { Field, Icon, ListRow, RowGroup } from "../../../components";
import { PAY_COMPONENT_TYPES } from "../../../domain/pay";

export default function TypeField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t("fields.type")}>
      <RowGroup>
        {PAY_COMPONENT_TYPES.map((type) => (
          <ListRow
            key={type}
            title={t(`components.types.${type}`)}
            touchableProps={{ role: "radio", "aria-checked": type === value }}
            trailing={
              <Icon
                name={type === value ? "checkmark-circle" : "ellipse-outline"}
                color={type === value ? "primaryText" : "textMuted"}
                size={24}
              />
            }
            onPress={() => onChange(type)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
