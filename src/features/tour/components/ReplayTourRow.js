import { useTranslation } from "react-i18next";

import { IconBadge, ListRow, useBusyHandler } from "../../../components";
import { useTour } from "../lib/TourContext";

export default function ReplayTourRow() {
  const { t } = useTranslation();
  const { isBusy, handlePress } = useBusyHandler(useTour().startTour);
  return (
    <ListRow
      leading={<IconBadge icon="compass-outline" size="small" isBusy={isBusy} />}
      title={t("tour.replay")}
      onPress={handlePress}
    />
  );
}
