import { createContext, useContext } from "react";
import { View } from "react-native";

const MAX_FONT_SCALE = 2;
const FIXED_BAR_FONT_SCALE = 1.3;

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

export const useFontScaleLimit = () => useContext(FontScaleLimitContext);

/** A view that does not scroll. Its text grows less, so that large text leaves room for content. */
export default function FixedBar(props) {
  return (
    <FontScaleLimitContext value={FIXED_BAR_FONT_SCALE}>
      <View {...props} />
    </FontScaleLimitContext>
  );
}
