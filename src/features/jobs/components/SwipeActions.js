import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, Text, Touchable } from "../../../components";
import { spacing, useColors } from "../../../theme";

const ACTION_WIDTH = 84;

function ActionButton({ action: { label, icon, color, onPress }, onSelect }) {
  const colors = useColors();

  function handlePress() {
    onSelect();
    return onPress();
  }

  return (
    <Touchable
      label={label}
      onPress={handlePress}
      style={[styles.action, { backgroundColor: colors[`${color}Tint`] }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Reveals `actions`, each `{ label, icon, color, onPress }`, when the row is swiped left. */
export default function SwipeActions({ actions, renderRow }) {
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  // The buttons exist only while they show, so that a screen reader never lands on a hidden one.
  const renderActions = (progress, translation, swipeable) => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        actions.map((action) => (
          <ActionButton key={action.label} action={action} onSelect={swipeable.close} />
        ))}
    </View>
  );
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {renderRow(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
