import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Button, Text, ToggleRow, useServices } from "../../../components";
import { selectIsLiveActivityDisabled, selectSettings } from "../../../redux/selectors/state";
import { changeSettings } from "../../../redux/thunks/settings";
import { createUseStyles, radius, spacing } from "../../../theme";

export default function LiveActivitySetting() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const styles = useStyles();
  const { liveActivityEnabled } = useSelector(selectSettings);
  const isDisabledBySystem = useSelector(selectIsLiveActivityDisabled);
  return (
    <>
      <ToggleRow
        icon="watch-outline"
        title={t("liveActivity.title")}
        isOn={liveActivityEnabled}
        onChange={(isOn) => dispatch(changeSettings({ liveActivityEnabled: isOn }))}
      />
      {liveActivityEnabled && isDisabledBySystem && (
        <View style={styles.notice}>
          <Text variant="caption" color="warning">
            {t("liveActivity.disabled")}
          </Text>
          <Button
            variant="surface"
            size="small"
            icon="open-outline"
            title={t("liveActivity.openSettings")}
            onPress={openSystemSettings}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  notice: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.warningTint,
  },
}));
