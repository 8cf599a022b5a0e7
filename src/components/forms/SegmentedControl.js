import { View } from "react-native";

import { createUseStyles, shadows, spacing } from "../../theme";
import Text from "../Text";
import Touchable from "../Touchable";

/** `options` are `{ value, title }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="buttonSmall" color={isSelected ? "text" : "textMuted"} align="center">
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: 24,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: 20,
  },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: shadows.control },
}));
