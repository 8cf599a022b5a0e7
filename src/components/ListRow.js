import { PixelRatio, StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import Icon from "./Icon";
import IconBadge from "./IconBadge";
import Text from "./Text";
import Touchable from "./Touchable";

const TITLE_SHARES = [
  { maxLength: 10, percent: 36 },
  { maxLength: 32, percent: 48 },
  { maxLength: Infinity, percent: 66 },
];

/** The share of the row that a title keeps. A value that needs more moves below it. */
function getTitleShare(title) {
  const { percent } = TITLE_SHARES.find(({ maxLength }) => title.length <= maxLength);
  return `${Math.min(percent * PixelRatio.getFontScale(), 100)}%`;
}

function RowTexts({
  title,
  titleColor,
  subtitle,
  value,
  valueVariant = "bodyStrong",
  valueColor,
  detail,
  detailColor,
}) {
  return (
    <View style={styles.texts}>
      <View style={[styles.titles, { flexBasis: getTitleShare(title) }]}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={4}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <View style={styles.values}>
          <Text variant={valueVariant} color={valueColor}>
            {value}
          </Text>
          {Boolean(detail) && (
            <Text variant="label" color={detailColor}>
              {detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/**
 * A row with `title` and `subtitle` on the left, and `value` and `detail` on the right. `trailing`
 * replaces the chevron inside the row's target; `action` is a separate control beside it. The
 * spoken label is all of the row's text, after any `labelPrefix`.
 */
export default function ListRow({
  icon,
  iconTone,
  leading = icon && <IconBadge icon={icon} tone={iconTone} size="small" />,
  onPress,
  action,
  trailing = onPress && !action && <Icon name="chevron-forward" size={18} color="textMuted" />,
  labelPrefix,
  touchableProps,
  ...texts
}) {
  const shownText = [texts.title, texts.subtitle, texts.value, texts.detail]
    .filter(Boolean)
    .join(", ");
  const label = labelPrefix ? `${labelPrefix}: ${shownText}` : shownText;
  const style = [styles.content, action && styles.contentBesideAction];
  const content = (
    <>
      {leading}
      <RowTexts {...texts} />
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={style} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={style}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBesideAction: { minHeight: 64, paddingRight: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  values: { flexShrink: 1, alignItems: "flex-end", marginLeft: "auto" },
  action: { maxWidth: "50%", paddingRight: 14 },
});
