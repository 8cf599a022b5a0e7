import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { Button, FixedBar, ListRow, useAnnouncement, useServices } from "../../../components";
import { selectHasFailedWrite } from "../../../redux/selectors/state";
import { flushWrites } from "../../../redux/thunks/lifecycle";
import { createUseStyles, spacing } from "../../../theme";

/** Shows a banner above `children` for as long as a change is not in storage. */
export default function WriteFailureBanner({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appState } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFailed = useSelector(selectHasFailedWrite);
  const childInsets = useMemo(
    () => (hasFailed ? { ...insets, top: 0 } : insets),
    [hasFailed, insets],
  );
  useAnnouncement(hasFailed ? t("errors.writeTitle") : null);

  // Leaving the app is the last chance to write, and returning may follow freeing up space.
  useEffect(() => appState.subscribe(() => dispatch(flushWrites())), [appState, dispatch]);

  return (
    <>
      {hasFailed && (
        <FixedBar role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
          <ListRow
            title={t("errors.writeTitle")}
            titleColor="danger"
            subtitle={t("errors.writeText")}
            action={
              <Button
                variant="surface"
                size="small"
                title={t("errors.retry")}
                onPress={() => dispatch(flushWrites())}
                style={styles.retry}
              />
            }
          />
        </FixedBar>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: { backgroundColor: colors.dangerTint },
  retry: { paddingHorizontal: spacing.lg },
}));
