import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListRow, RowGroup, Section, useFormatters } from "../../../components";
import { selectDisruptions } from "../../../redux/selectors/state";

export default function DayDisruptions({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const disruptions = useSelector(selectDisruptions).filter((entry) => entry.date === date);
  return (
    <Section
      title={t("disruptions.title")}
      actionTitle={t("disruptions.add")}
      onActionPress={() => navigation.navigate("DisruptionEditor", { date })}
    >
      <RowGroup>
        {disruptions.length === 0 && (
          <ListRow title={t("disruptions.none")} titleColor="textMuted" />
        )}
        {disruptions.map(({ id, note, minutes, amount }) => (
          <ListRow
            key={id}
            icon="warning-outline"
            iconTone="warning"
            title={note || t("disruptions.name")}
            subtitle={t("disruptions.minutesShort", { minutes })}
            value={formatMoney(amount)}
            onPress={() => navigation.navigate("DisruptionEditor", { disruptionId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
