import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  Button,
  EmptyState,
  FieldMessage,
  RowGroup,
  ToggleRow,
  useFormatters,
} from "../../../components";
import { selectPayComponents } from "../../../redux/selectors/state";
import { savePayComponent } from "../../../redux/thunks/payComponents";

export default function PayComponentList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatRate } = useFormatters();
  const components = useSelector(selectPayComponents);
  const openEditor = (componentId) => navigation.navigate("PayComponentEditor", { componentId });
  const addButton = <Button icon="add" title={t("components.add")} onPress={() => openEditor()} />;

  if (components.length === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title={t("components.empty")}
        message={t("components.emptyHint")}
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <RowGroup>
        {components.map((component) => (
          <ToggleRow
            key={component.id}
            title={component.name}
            subtitle={`${formatRate(component.amount)} ${t(`units.${component.type}`)}`}
            onPress={() => openEditor(component.id)}
            isOn={component.active}
            onChange={(active) =>
              dispatch(savePayComponent({ component: { ...component, active } }))
            }
          />
        ))}
      </RowGroup>
      <FieldMessage hint={t("components.scopeHint")} />
      {addButton}
    </>
  );
}
