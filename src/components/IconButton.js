import { StyleSheet } from "react-native";

import IconBadge from "./IconBadge";
import Touchable from "./Touchable";

export default function IconButton({ icon, tone = "surface", ...props }) {
  return (
    <Touchable style={[styles.button, props.isDisabled && styles.disabled]} {...props}>
      <IconBadge icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.35 },
});
