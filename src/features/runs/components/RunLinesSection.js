import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, Section, useFormatters } from "../../../components";
import { calculateLineValue } from "../../../domain/runs";
import { formatLineTitle } from "../../../helpers/runText";

export default function RunLinesSection({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRate } = useFormatters();
  return (
    <Section
      title={t("builder.runList")}
      actionTitle={t("builder.editTitle")}
      onActionPress={() => navigation.navigate("EditRunList", { runId: run.id })}
    >
      <RowGroup>
        {run.lines.map((line) => (
          <ListRow
            key={line.id}
            title={formatLineTitle(line)}
            subtitle={t("jobs.perRound", { amount: formatRate(line.valuePerRoundSnapshot) })}
            value={formatMoney(calculateLineValue(line))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
