import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createUseStyles, radius, shadows } from "../theme";
import ListRow from "./ListRow";
import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 150;

function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A row that is one large switch. With `onPress`, the row and its switch are separate targets. */
export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const switchProps = { role: "switch", label: rowProps.title, "aria-checked": isOn };
  const handleToggle = () => onChange(!isOn);
  const indicator = <SwitchIndicator isOn={isOn} />;

  if (!rowProps.onPress) {
    return (
      <ListRow
        {...rowProps}
        touchableProps={switchProps}
        trailing={indicator}
        onPress={handleToggle}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      action={
        <Touchable {...switchProps} onPress={handleToggle} style={styles.target}>
          {indicator}
        </Touchable>
      }
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { justifyContent: "center" },
  track: { width: 51, padding: 3, borderRadius: radius.pill, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 25,
    height: 25,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.control,
  },
}));
