import { useEffect } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "../../theme";
import useLayoutSize from "../hooks/useLayoutSize";
import { hideToast } from "../toast";
import Footer from "./Footer";
import Screen from "./Screen";
import ScreenList from "./ScreenList";
import StackHeader from "./StackHeader";
import useScrollProps from "./useScrollProps";

/**
 * A screen whose focused field, with its message, and `footer` stay above the keyboard. It shows
 * `children`, or a virtualized list when `listProps` is given.
 */
export default function FormScreen({ footer, listProps, children, ...headerProps }) {
  const scrollProps = useScrollProps(spacing.lg);
  const footerLayout = useLayoutSize();

  // A toast from the previous screen would cover the footer.
  useEffect(() => {
    hideToast();
  }, []);

  const renderScrollView = (props) => (
    <KeyboardAwareScrollView bottomOffset={footerLayout.height + spacing.xxl} {...props} />
  );
  return (
    <Screen>
      <StackHeader isForm {...headerProps} />
      {listProps ? (
        <ScreenList renderScrollComponent={renderScrollView} {...listProps} />
      ) : (
        renderScrollView({ ...scrollProps, children })
      )}
      <Footer onLayout={footerLayout.onLayout}>{footer}</Footer>
    </Screen>
  );
}
