import { useTranslation } from "react-i18next";

import { Screen, ScreenScroll, StackHeader } from "../components";
import { PayComponentList } from "../features/payComponents";

export default function PayComponentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("components.title")} />
      <ScreenScroll>
        <PayComponentList />
      </ScreenScroll>
    </Screen>
  );
}
