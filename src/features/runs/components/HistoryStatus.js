import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button, Card, EmptyState, Text, useAnnouncement } from "../../../components";
import { useColors } from "../../../theme";

/** Shows the "loading" or "failed" `status` of `useLoadedRange`. */
export default function HistoryStatus({ status, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  useAnnouncement(status === "failed" ? t("history.failedTitle") : null);

  if (status === "loading") {
    return (
      <Card>
        <ActivityIndicator aria-hidden color={colors.primaryText} />
        <Text color="textMuted" align="center">
          {t("history.loading")}
        </Text>
      </Card>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("history.failedTitle")}
      message={t("history.failedMessage")}
    >
      <Button title={t("common.tryAgain")} onPress={onRetry} />
      <Button
        variant="muted"
        title={t("recovery.open")}
        onPress={() => navigation.navigate("Recovery")}
      />
    </EmptyState>
  );
}
