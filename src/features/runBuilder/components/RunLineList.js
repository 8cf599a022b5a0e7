import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Card, CardHeading } from "../../../components";
import { spacing } from "../../../theme";
import RunLineRow from "./RunLineRow";

export default function RunLineList({ draft }) {
  const { t } = useTranslation();
  // The grid is costly to mount, so it mounts with the screen and not with the first line.
  return (
    <Card style={styles.card}>
      {draft.entries.length === 0 && (
        <View style={styles.empty}>
          <CardHeading icon="list" title={t("builder.empty")} message={t("builder.emptyHint")} />
        </View>
      )}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  empty: { padding: spacing.lg },
});
