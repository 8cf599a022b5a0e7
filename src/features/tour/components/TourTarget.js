import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useScrollToView } from "../../../components";
import { useTour } from "../lib/TourContext";

/** Marks `children` as what the tour step `name` scrolls to and spotlights. */
export default function TourTarget({ name, style, children }) {
  const { step, setTargetView } = useTour();
  const scrollToView = useScrollToView();
  const viewRef = useRef(null);
  const isActive = step?.name === name;

  useEffect(() => {
    if (!isActive) return undefined;
    setTargetView(viewRef.current);
    return scrollToView?.(viewRef.current);
  }, [isActive, scrollToView, setTargetView]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
