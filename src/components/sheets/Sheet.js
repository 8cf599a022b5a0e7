import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles, radius, spacing } from "../../theme";
import useBackButton from "../hooks/useBackButton";
import { DOUBLE_TAP_INTERVAL_MS } from "../hooks/usePressHandler";

export const SHEET_ANIMATION_MS = 220;

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

// The library labels its parts in English, and groups a sheet into one element for screen readers.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export default function Sheet({ isOpen, isOnTop, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [isOpening, setIsOpening] = useState(true);
  useBackButton(onDismiss);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isOpen) sheetRef.current.forceClose();
  }, [isOpen]);

  return (
    <View aria-hidden={!isOnTop} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheetRef}
        {...NOT_ACCESSIBLE}
        enablePanDownToClose
        // A drag on the content belongs to the picker or scroll view under the finger.
        enableContentPanningGesture={false}
        topInset={insets.top + spacing.lg}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onDismiss}
      >
        <BottomSheetScrollView>
          <View
            testID="sheet"
            onAccessibilityEscape={onDismiss}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {/* Takes the second tap of a double tap, which would dismiss or answer the sheet. */}
      {(isOpening || !isOpen) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
