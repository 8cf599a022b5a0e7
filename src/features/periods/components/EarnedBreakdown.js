import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, RowGroup, Section, useFormatters } from "../../../components";
import { formatDuration } from "../../../helpers/durationFormat";

/** With `snapshot`, the period is closed and its own components can be edited here. */
export default function EarnedBreakdown({ summary, snapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRate, formatWage } = useFormatters();
  const { disruptionMs, wageWithDisruptionTime, otherAmount } = summary;
  const openEditor = (componentId) =>
    navigation.navigate("PayComponentEditor", { componentId, periodStart: snapshot.start });
  const factors = {
    perHour: ` × ${formatDuration(summary.loggedMs)}`,
    perDay: ` × ${summary.workedDayCount}`,
    perPeriod: "",
  };

  return (
    <Section
      title={t("figures.earned")}
      actionTitle={snapshot && t("payday.addSupplement")}
      onActionPress={() => openEditor()}
    >
      <RowGroup>
        <ListRow title={t("period.finishedRuns")} value={formatMoney(summary.finishedValue)} />
        {summary.components.map(({ id, name, type, amount, earned }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${formatRate(amount)} ${t(`units.${type}`)}${factors[type]}`}
            value={formatMoney(earned)}
            leading={snapshot && <Icon name="pencil" size={16} color="primaryText" />}
            trailing={null}
            onPress={snapshot && (() => openEditor(id))}
          />
        ))}
        {disruptionMs > 0 && (
          <ListRow
            title={t("disruptions.title")}
            subtitle={formatDuration(disruptionMs)}
            value={formatMoney(summary.disruptionAmount)}
          />
        )}
        {otherAmount !== 0 && (
          <ListRow title={t("period.otherPay")} value={formatMoney(otherAmount)} />
        )}
        <ListRow
          title={t("period.total")}
          subtitle={
            disruptionMs > 0 &&
            t("period.withDisruptionTime", { wage: formatWage(wageWithDisruptionTime) })
          }
          value={formatMoney(summary.earned)}
          valueVariant="heading"
        />
      </RowGroup>
    </Section>
  );
}
