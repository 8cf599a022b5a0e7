import { StyleSheet } from "react-native";

import { spacing } from "../theme";
import Card from "./Card";
import Notice from "./Notice";

/** `children` are the buttons that say what to do next. */
export default function EmptyState({ children, ...noticeProps }) {
  return (
    <Card style={styles.card}>
      <Notice {...noticeProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: 28 },
});
