import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Button, Card, CardHeading, FieldMessage, useAnnouncement } from "../../../components";
import { selectSettings } from "../../../redux/selectors/state";
import useSupportPurchase from "../hooks/useSupportPurchase";

export default function SupportCard() {
  const { t } = useTranslation();
  const { supporter } = useSelector(selectSettings);
  const { status, startPurchase } = useSupportPurchase();
  const hint = { timedOut: t("support.timedOut"), cancelled: t("support.cancelled") }[status];
  useAnnouncement(status === "purchased" ? t("support.thanks") : hint);

  if (supporter) {
    return (
      <Card>
        <CardHeading
          icon="heart"
          tone="danger"
          title={t("support.thanks")}
          message={t("support.thanksMessage")}
        />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeading
        icon="heart"
        tone="danger"
        title={t("support.title")}
        message={t("support.message")}
      />
      <Button
        variant="tint"
        size="small"
        title={status === "waiting" ? t("support.waiting") : t("support.action")}
        isBusy={status === "waiting"}
        onPress={startPurchase}
      />
      <FieldMessage hint={hint} error={status === "failed" ? t("support.failed") : undefined} />
    </Card>
  );
}
