import { StyleSheet } from "react-native";

import { Button } from "../../../components";
import { spacing } from "../../../theme";
import { TourTarget } from "../../tour";

export default function StartButton({ isTourTarget, ...props }) {
  return (
    <TourTarget name={isTourTarget ? "startButton" : null}>
      <Button size="small" icon="play" style={styles.startButton} {...props} />
    </TourTarget>
  );
}

const styles = StyleSheet.create({
  startButton: { paddingLeft: spacing.md, paddingRight: spacing.lg },
});
