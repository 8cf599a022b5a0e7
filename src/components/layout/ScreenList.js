import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { FlatList } from "react-native";

import useScrollProps from "./useScrollProps";

const RENDER_WINDOW_SCREEN_COUNT = 3;

/** A virtualized list with the margins of a screen. */
export default function ScreenList(props) {
  const scrollProps = useScrollProps();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={RENDER_WINDOW_SCREEN_COUNT}
      {...scrollProps}
      {...props}
    />
  );
}
