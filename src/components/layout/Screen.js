import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles } from "../../theme";

export default function Screen({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
