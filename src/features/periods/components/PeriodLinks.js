import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup } from "../../../components";
import usePeriodExport from "../hooks/usePeriodExport";

export default function PeriodLinks({ period, canExport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportPeriod = usePeriodExport();
  return (
    <RowGroup>
      <ListRow
        icon="bar-chart-outline"
        title={t("comparison.title")}
        onPress={() => navigation.navigate("PeriodComparison")}
      />
      {canExport && (
        <ListRow
          icon="share-outline"
          title={t("csv.export")}
          trailing={null}
          onPress={() => exportPeriod(period)}
        />
      )}
    </RowGroup>
  );
}
