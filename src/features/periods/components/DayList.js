import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  getBalanceColor,
  ListRow,
  RowGroup,
  Section,
  Text,
  useFormatters,
} from "../../../components";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import { createUseStyles, radius } from "../../../theme";

function DayNumber({ day, isToday }) {
  const styles = useStyles();
  const color = day.hasWork ? "text" : "textMuted";
  return (
    <View style={[styles.number, day.hasWork && styles.worked, isToday && styles.today]}>
      <Text
        variant="buttonSmall"
        color={isToday ? "primaryText" : color}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.date.slice(-2))}
      </Text>
    </View>
  );
}

function DayRow({ day, isToday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const figures = day.hasWork
    ? {
        subtitle: t("figures.loggedOf", { duration: formatDuration(day.loggedMs) }),
        value: formatMoney(day.earned),
        detail: formatBalance(day.balanceMs),
        detailColor: getBalanceColor(day.balanceMs),
      }
    : {
        titleColor: "textMuted",
        value: t("period.noWork"),
        valueVariant: "body",
        valueColor: "textMuted",
      };
  return (
    <ListRow
      leading={<DayNumber day={day} isToday={isToday} />}
      title={isToday ? t("tabs.today") : formatDate(day.date, "weekday")}
      labelPrefix={formatDate(day.date, "monthDay")}
      onPress={() => navigation.navigate("DayDetail", { date: day.date })}
      {...figures}
    />
  );
}

/** The period's days up to today, latest first. */
export default function DayList({ days, todayDate }) {
  const { t } = useTranslation();
  const elapsedDays = days.filter((day) => day.date <= todayDate);
  return (
    <Section title={t("period.days")}>
      <RowGroup>
        {elapsedDays.reverse().map((day) => (
          <DayRow key={day.date} day={day} isToday={day.date === todayDate} />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createUseStyles((colors) => ({
  number: {
    alignItems: "center",
    justifyContent: "center",
    width: 38,
    height: 38,
    borderRadius: radius.pill,
  },
  worked: { backgroundColor: colors.surfaceMuted },
  today: { backgroundColor: colors.primaryTint },
}));
