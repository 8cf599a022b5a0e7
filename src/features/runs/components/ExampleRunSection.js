import { useTranslation } from "react-i18next";

import { ListRow, RowGroup, Section } from "../../../components";
import { TourTarget } from "../../tour";
import StartButton from "./StartButton";

/** Stands in for a queued run during the tour, whose overlay takes every touch. */
export default function ExampleRunSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("runs.state.queued")}>
      <RowGroup>
        <TourTarget name="runList">
          <ListRow
            title={t("tour.exampleRun")}
            subtitle={t("tour.example")}
            action={<StartButton isTourTarget title={t("timer.start")} focusable={false} />}
          />
        </TourTarget>
      </RowGroup>
    </Section>
  );
}
