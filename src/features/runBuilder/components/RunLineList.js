import { useTranslation } from "react-i18next";
import Sortable from "react-native-sortables";

import { Card, CardHeading, RowGroup } from "../../../components";
import RunLineRow from "./RunLineRow";

export default function RunLineList({ draft }) {
  const { t } = useTranslation();
  if (draft.entries.length === 0) {
    return (
      <Card>
        <CardHeading icon="list" title={t("builder.empty")} message={t("builder.emptyHint")} />
      </Card>
    );
  }
  return (
    <RowGroup>
      <Sortable.Grid
        data={draft.entries}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ fromIndex, toIndex }) => draft.moveEntry(fromIndex, toIndex)}
        renderItem={({ item, index }) => <RunLineRow entry={item} index={index} draft={draft} />}
      />
    </RowGroup>
  );
}
