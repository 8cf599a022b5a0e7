import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListRow, RowGroup } from "../../../components";
import { selectTargetWage } from "../../../redux/selectors/state";

export default function TargetWageReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSelector(selectTargetWage) !== null) return null;
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        iconTone="warning"
        title={t("settings.setWage")}
        subtitle={t("settings.setWageHint")}
        onPress={() => navigation.navigate("Setup")}
      />
    </RowGroup>
  );
}
