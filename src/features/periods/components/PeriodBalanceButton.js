import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { getSignTone, Pill, Touchable } from "../../../components";
import { formatBalance, getBalanceSign } from "../../../helpers/durationFormat";
import { selectCurrentBalanceMs } from "../../../redux/selectors/periods";
import { spacing } from "../../../theme";

export default function PeriodBalanceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceMs = useSelector(selectCurrentBalanceMs);
  if (balanceMs === null) return null;
  const text = `${t("tabs.period")} ${formatBalance(balanceMs)}`;
  return (
    <Touchable label={text} onPress={() => navigation.navigate("Period", {})} style={styles.button}>
      <Pill
        tone={getSignTone(getBalanceSign(balanceMs))}
        text={text}
        trailingIcon="chevron-forward"
        style={styles.pill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center" },
  pill: { paddingVertical: spacing.sm, paddingLeft: spacing.md },
});
