import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";

import { createUseStyles, gradients, radius, shadows, spacing } from "../theme";

export default function GradientCard({ gradient, children }) {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.decoration} />
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  shadow: { borderRadius: radius.hero, boxShadow: shadows.floating },
  card: {
    gap: spacing.sm,
    overflow: "hidden",
    paddingHorizontal: spacing.xl,
    paddingVertical: 18,
    borderRadius: radius.hero,
  },
  decoration: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 128,
    height: 112,
    borderBottomLeftRadius: 112,
    backgroundColor: colors.gradientDecoration,
  },
}));
