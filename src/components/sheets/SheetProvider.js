import { createContext, useCallback, useContext, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { hideToast } from "../toast";
import Sheet, { SHEET_ANIMATION_MS } from "./Sheet";

const SheetContext = createContext(null);

/**
 * Returns `openSheet(Content, props)`. It shows `<Content {...props} onClose />` in a bottom sheet,
 * and resolves the value passed to `onClose`, or undefined when the user dismisses the sheet.
 */
export const useOpenSheet = () => useContext(SheetContext);

export default function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const lastIdRef = useRef(0);

  const openSheet = useCallback((Content, props) => {
    Keyboard.dismiss();
    hideToast();
    lastIdRef.current += 1;
    const id = lastIdRef.current;

    return new Promise((resolve) => {
      const markClosed = (sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet);
      const removeSheet = () => setSheets((stack) => stack.filter((sheet) => sheet.id !== id));
      function closeSheet(result) {
        setSheets((stack) => stack.map(markClosed));
        setTimeout(removeSheet, SHEET_ANIMATION_MS);
        resolve(result);
      }
      const content = <Content {...props} onClose={closeSheet} />;
      setSheets((stack) => [...stack, { id, isOpen: true, content, closeSheet }]);
    });
  }, []);

  const topSheet = sheets.findLast((sheet) => sheet.isOpen);
  return (
    <SheetContext value={openSheet}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet
          key={sheet.id}
          isOpen={sheet.isOpen}
          isOnTop={sheet === topSheet}
          onDismiss={() => sheet.closeSheet()}
        >
          {sheet.content}
        </Sheet>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
