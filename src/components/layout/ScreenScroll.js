import { useScrollToTop } from "@react-navigation/native";
import { createContext, useCallback, useContext, useEffect, useRef } from "react";
import { ScrollView } from "react-native";

import { spacing } from "../../theme";
import useScrollProps from "./useScrollProps";

const ScrollToViewContext = createContext(null);

/**
 * Returns `scrollToView(view)` of the enclosing `ScreenScroll`, or null outside of one. That function
 * returns another, which scrolls back to the top.
 */
export const useScrollToView = () => useContext(ScrollToViewContext);

/** Scrolls to the top whenever `scrollResetKey` changes, and on a tap on its open tab. */
export default function ScreenScroll({ scrollResetKey, children }) {
  const scrollProps = useScrollProps(spacing.md);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const scrollToTop = useCallback(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  useEffect(scrollToTop, [scrollToTop, scrollResetKey]);

  const scrollToView = useCallback(
    (view) => {
      const scrollView = scrollViewRef.current;
      view.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
        scrollView.scrollTo({ y: Math.max(0, y - spacing.xxl), animated: false }),
      );
      return scrollToTop;
    },
    [scrollToTop],
  );

  return (
    <ScrollView ref={scrollViewRef} {...scrollProps}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}
