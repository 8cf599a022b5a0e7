import { useTranslation } from "react-i18next";

import Text from "./Text";

export default function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t("common.disclaimer")}
    </Text>
  );
}
