import { createContext, useCallback, useContext, useRef } from "react";
import { ScrollView } from "react-native";

import { spacing } from "../../theme";
import useScrollProps from "./useScrollProps";

const ScrollToViewContext = createContext(null);

/**
 * Returns `scrollToView(view)` of the enclosing `ScreenScroll`, or null outside of one. That function
 * returns another, which scrolls back to the top.
 */
export const useScrollToView = () => useContext(ScrollToViewContext);

export default function ScreenScroll({ children }) {
  const scrollProps = useScrollProps(spacing.md);
  const scrollViewRef = useRef(null);

  const scrollToView = useCallback((view) => {
    const scrollView = scrollViewRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
      scrollView.scrollTo({ y: Math.max(0, y - spacing.xxl), animated: false }),
    );
    return () => scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  return (
    <ScrollView ref={scrollViewRef} {...scrollProps}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}
