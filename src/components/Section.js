import { View } from "react-native";

import SectionHeader from "./SectionHeader";

export default function Section({ children, ...headerProps }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
