import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "../components";
import { TourTarget } from "../features/tour";
import { createUseStyles, radius, shadows, size, spacing } from "../theme";

// The bar's view reaches up this far, since Android delivers no touch outside a parent's bounds.
const RAISED_HEIGHT = 22;

const TAB_ICONS = {
  today: "timer",
  jobs: "construct",
  period: "stats-chart",
  settings: "settings",
};

function TabLabel({ title, color }) {
  return (
    <Text variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {title}
    </Text>
  );
}

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = routeName.toLowerCase();
  const title = t(`tabs.${name}`);
  const color = isSelected ? "primaryText" : "textMuted";
  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      label={title}
      aria-selected={isSelected}
      isRepeatable
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <TabLabel title={title} color={color} />
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleTabPress(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target: route.key });
    // Empty parameters bring the Period tab back to the current period.
    navigation.navigate(route.name, {});
  }

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      routeName={route.name}
      isSelected={index === state.index}
      onPress={() => handleTabPress(route)}
    />
  ));
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View style={styles.background} />
      <TourTarget name="tabs" style={styles.row}>
        <View role="tablist" style={styles.tabList}>
          {tabs.slice(0, 2)}
        </View>
        <TourTarget name="newRun">
          <Touchable
            label={t("tabs.newRun")}
            onPress={() => navigation.navigate("NewRun")}
            style={styles.action}
          >
            <View style={styles.actionCircle}>
              <Icon name="add" size={30} color="onPrimary" />
            </View>
            <TabLabel title={t("tabs.newRun")} color="textMuted" />
          </Touchable>
        </TourTarget>
        <View role="tablist" style={styles.tabList}>
          {tabs.slice(2)}
        </View>
      </TourTarget>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { marginTop: -RAISED_HEIGHT, pointerEvents: "box-none" },
  background: {
    position: "absolute",
    top: RAISED_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", pointerEvents: "box-none" },
  tabList: { flex: 1, flexDirection: "row", marginTop: RAISED_HEIGHT },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", justifyContent: "flex-end", gap: 3 },
  action: { alignItems: "center", gap: 2, minWidth: 68 },
  actionCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: size.tabActionButton,
    height: size.tabActionButton,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
