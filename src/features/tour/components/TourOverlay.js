import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton, useLayoutSize } from "../../../components";
import { createUseStyles, spacing } from "../../../theme";
import useTargetFrame from "../hooks/useTargetFrame";
import { calculateStepLayout } from "../lib/stepLayout";
import Spotlight from "./Spotlight";
import TourCard from "./TourCard";

const CARD_MARGIN = spacing.lg;
const ARROW_SIZE = 16;

export default function TourOverlay({ targetView, ...cardProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overlayRef = useRef(null);
  const overlay = useLayoutSize();
  const card = useLayoutSize();
  const frame = useTargetFrame(targetView, overlayRef);
  useBackButton(cardProps.onSkip);

  const top = insets.top + spacing.sm;
  const bottom = overlay.height - insets.bottom - spacing.sm;
  const { cardY, spotlight, arrowSide } = calculateStepLayout({
    frame,
    cardHeight: card.height,
    top,
    bottom,
  });
  const arrowPosition = arrowSide && {
    [arrowSide]: -ARROW_SIZE / 2 + 1,
    left: frame.x + (frame.width - ARROW_SIZE) / 2 - CARD_MARGIN,
  };

  return (
    <View
      ref={overlayRef}
      collapsable={false}
      onLayout={overlay.onLayout}
      onAccessibilityEscape={cardProps.onSkip}
      style={StyleSheet.absoluteFill}
    >
      <Spotlight width={overlay.width} height={overlay.height} frame={spotlight} />
      <View
        onLayout={card.onLayout}
        style={[styles.position, { top: cardY, maxHeight: Math.max(0, bottom - top) }]}
      >
        {arrowPosition && <View style={[styles.arrow, arrowPosition]} />}
        <TourCard {...cardProps} />
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  position: { position: "absolute", left: CARD_MARGIN, right: CARD_MARGIN },
  arrow: {
    position: "absolute",
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 2,
    backgroundColor: colors.surfaceRaised,
    transform: [{ rotate: "45deg" }],
  },
}));
