import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "../IconButton";
import HeaderBar from "./HeaderBar";

/** `deleteAction` is `{ label, onPress }`. A form closes with a cross, other screens go back. */
export default function StackHeader({ title, subtitle, isForm, deleteAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      title={title}
      subtitle={subtitle}
      leading={
        <IconButton
          icon={isForm ? "close" : "chevron-back"}
          label={isForm ? t("common.close") : t("common.back")}
          onPress={() => navigation.goBack()}
        />
      }
      trailing={deleteAction && <IconButton icon="trash-outline" tone="danger" {...deleteAction} />}
    />
  );
}
