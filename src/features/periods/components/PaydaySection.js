import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getSignColor, ListRow, RowGroup, useFormatters } from "../../../components";
import { calculatePayslipDifference } from "../../../domain/snapshots";

const RESULTS = {
  "-1": { name: "less", icon: "alert-circle-outline", iconTone: "danger" },
  0: { name: "equal", icon: "checkmark-circle-outline", iconTone: "success" },
  1: { name: "more", icon: "arrow-up-circle-outline", iconTone: "success" },
};

export default function PaydaySection({ snapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const difference = calculatePayslipDifference(snapshot);

  function getRowProps() {
    if (difference === null) return { icon: "receipt-outline", subtitle: t("payday.prompt") };
    const { name, ...iconProps } = RESULTS[Math.sign(difference)];
    return {
      ...iconProps,
      subtitle: t(`payday.results.${name}`),
      value: formatMoney(snapshot.paidAmount),
      detail: difference !== 0 && formatSignedMoney(difference),
      detailColor: getSignColor(difference),
    };
  }

  return (
    <RowGroup>
      <ListRow
        title={t("payday.title")}
        onPress={() => navigation.navigate("Payslip", { periodStart: snapshot.start })}
        {...getRowProps()}
      />
    </RowGroup>
  );
}
