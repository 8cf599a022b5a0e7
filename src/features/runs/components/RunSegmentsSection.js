import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Card, Column, Section, Text, useFormatters, useServices } from "../../../components";
import { getDayOfInstant } from "../../../domain/calendar";
import { toLocalDate } from "../../../domain/dates";
import { calculateSegmentMs } from "../../../domain/runs";
import { selectCalendar } from "../../../redux/selectors/periods";
import useSegmentEditor from "../hooks/useSegmentEditor";
import useTotalsTime from "../hooks/useTotalsTime";
import SegmentRow from "./SegmentRow";

export default function RunSegmentsSection({ run }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const calendar = useSelector(selectCalendar);
  const { addSegment, editSegment } = useSegmentEditor();
  const now = useTotalsTime();
  const handleAdd = () =>
    addSegment(run, getDayOfInstant(run.finishedAt ?? clock.getNow(), calendar));

  return (
    <Section title={t("runDetail.time")} actionTitle={t("segments.add")} onActionPress={handleAdd}>
      <Card>
        <Column gap="sm">
          {run.segments.length === 0 && <Text color="textMuted">{t("runDetail.noTime")}</Text>}
          {run.segments.map((segment) => (
            <SegmentRow
              key={segment.id}
              segment={segment}
              durationMs={calculateSegmentMs(segment, now)}
              note={formatDate(toLocalDate(segment.start), "shortWeekdayDate")}
              onPress={() => editSegment(run, segment)}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
