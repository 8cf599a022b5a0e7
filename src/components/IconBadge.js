import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radius, useColors } from "../theme";
import Icon from "./Icon";
import { TONES } from "./tones";

const SIZES = {
  small: { side: 34, iconSize: 19, borderRadius: radius.icon },
  medium: { side: 44, iconSize: 21, borderRadius: radius.pill },
  large: { side: 64, iconSize: 30, borderRadius: radius.pill },
};

export default function IconBadge({ icon, tone = "tint", size = "medium", isBusy }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const { side, iconSize, borderRadius } = SIZES[size];
  const shape = { width: side, height: side, borderRadius, backgroundColor: colors[fill] };
  return (
    <View style={[styles.badge, shape]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        <Icon name={icon} size={iconSize} color={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
