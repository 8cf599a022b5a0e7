import { View } from "react-native";

import { createUseStyles, radius } from "../theme";
import Divider from "./Divider";

/** Gives one row of a virtualized list its part of the look of a `RowGroup`. */
export default function RowGroupItem({ index, count, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  item: { overflow: "hidden", backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
