import { View } from "react-native";

import { createUseStyles, spacing } from "../theme";

export default function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createUseStyles((colors) => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
