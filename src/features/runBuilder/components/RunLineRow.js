import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";
import Sortable from "react-native-sortables";

import {
  ChoiceSheet,
  Divider,
  FieldMessage,
  Icon,
  Text,
  Touchable,
  useFormatters,
  useOpenSheet,
} from "../../../components";
import { calculateLineValue } from "../../../domain/runs";
import { createUseStyles, radius, size, spacing } from "../../../theme";
import RoundsStepper from "./RoundsStepper";

const SHORT_NAME_LENGTH = 24;

export default function RunLineRow({ entry, index, draft }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openSheet = useOpenSheet();
  const styles = useStyles();
  const name = entry.jobNameSnapshot;
  const value = formatMoney(calculateLineValue(entry));

  // Offers by button what dragging does.
  async function handleOptionsPress() {
    const choices = [
      index > 0 && { value: "up", icon: "arrow-up", title: t("builder.moveUp") },
      index < draft.entries.length - 1 && {
        value: "down",
        icon: "arrow-down",
        title: t("builder.moveDown"),
      },
      { value: "remove", icon: "trash-outline", title: t("builder.remove") },
    ];
    const choice = await openSheet(ChoiceSheet, { title: name, choices: choices.filter(Boolean) });
    if (choice === "up") draft.moveEntry(index, index - 1);
    if (choice === "down") draft.moveEntry(index, index + 1);
    if (choice === "remove") draft.removeEntry(entry);
  }

  return (
    <View style={styles.item}>
      {index > 0 && <Divider />}
      <View style={styles.row}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-two" size={22} color="textMuted" />
          </View>
        </Sortable.Handle>
        <Touchable
          label={`${t("builder.lineOptions", { name })}, ${value}`}
          onPress={handleOptionsPress}
          style={[styles.titles, name.length > SHORT_NAME_LENGTH && styles.longTitles]}
        >
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="textMuted">
            {value}
          </Text>
        </Touchable>
        <RoundsStepper
          entry={entry}
          onChangeText={(text) => draft.changeRounds(entry, text)}
          onRemove={() => draft.removeEntry(entry)}
        />
      </View>
      {entry.error && (
        <View style={styles.error}>
          <FieldMessage error={entry.error} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  item: { borderRadius: radius.card, backgroundColor: colors.surface },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: size.minTouchTarget,
    height: size.minTouchTarget,
  },
  // The stepper moves below a name that would have less room than this.
  titles: {
    flexGrow: 1,
    flexBasis: 104 * PixelRatio.getFontScale(),
    justifyContent: "center",
    paddingRight: spacing.sm,
  },
  longTitles: { flexBasis: "70%" },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
