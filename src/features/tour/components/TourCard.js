import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button, Column, SpreadRow, Text, useAnnouncement } from "../../../components";
import { createUseStyles, radius, spacing } from "../../../theme";
import { TOUR_STEPS } from "../lib/steps";

export default function TourCard({ stepIndex, onNext, onSkip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = TOUR_STEPS[stepIndex];
  const isLast = stepIndex === TOUR_STEPS.length - 1;
  const progress = t("tour.progress", { stepNumber: stepIndex + 1, stepCount: TOUR_STEPS.length });
  const title = t(`tour.steps.${name}.title`);
  const text = t(`tour.steps.${name}.text`);
  useAnnouncement(`${progress}. ${title}. ${text}`);

  return (
    <View role="dialog" aria-label={title} style={styles.card}>
      <ScrollView bounces={false} style={styles.texts}>
        <Column gap="sm">
          <SpreadRow>
            <Text variant="label" color="primaryText">
              {progress}
            </Text>
            <View style={styles.dots}>
              {TOUR_STEPS.map((step) => (
                <View
                  key={step.name}
                  style={[styles.dot, step.name === name && styles.activeDot]}
                />
              ))}
            </View>
          </SpreadRow>
          <Text role="heading" variant="metric">
            {title}
          </Text>
          <Text color="textMuted">{text}</Text>
        </Column>
      </ScrollView>
      <SpreadRow>
        <Button
          testID="tour-skip"
          variant="link"
          size="small"
          title={t("tour.skip")}
          onPress={onSkip}
          style={styles.skip}
        />
        <Button
          title={isLast ? t("common.done") : t("tour.next")}
          isRepeatable={!isLast}
          onPress={onNext}
          style={styles.next}
        />
      </SpreadRow>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flexGrow: 0 },
  dots: { flexDirection: "row", gap: spacing.xs },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
    opacity: 0.4,
  },
  activeDot: { width: 18, backgroundColor: colors.primary, opacity: 1 },
  skip: { marginLeft: -spacing.sm },
  next: { paddingHorizontal: 22 },
}));
