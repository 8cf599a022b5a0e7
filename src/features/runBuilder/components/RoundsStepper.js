import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, TextInput } from "../../../components";
import { MAX_ROUNDS } from "../../../domain/limits";
import { createUseStyles, radius, size, typography } from "../../../theme";

/** At one round, the minus button becomes the one that removes the line. */
export default function RoundsStepper({ entry, onChangeText, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jobNameSnapshot: name, rounds, roundsText, error } = entry;
  return (
    <View style={[styles.stepper, error && styles.invalid]}>
      {rounds > 1 ? (
        <IconButton
          icon="remove"
          label={t("builder.fewerRounds", { name })}
          // The tap that reaches one round starts the double-tap guard, which protects Remove.
          isRepeatable={rounds > 2}
          onPress={() => onChangeText(String(rounds - 1))}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          label={t("builder.removeJob", { name })}
          onPress={onRemove}
        />
      )}
      <TextInput
        label={t("builder.rounds", { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        value={roundsText}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton
        icon="add"
        label={t("builder.moreRounds", { name })}
        isRepeatable
        isDisabled={rounds >= MAX_ROUNDS}
        onPress={() => onChangeText(String(rounds + 1))}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { backgroundColor: colors.dangerTint },
  input: {
    width: size.minTouchTarget,
    textAlign: "center",
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
}));
