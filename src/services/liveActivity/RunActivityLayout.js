/* istanbul ignore file -- coverage counters would be serialized with the layout */
import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel replaces this function with its source text, which the widget extension evaluates with the
 * exports of @expo/ui as globals. It can reference nothing else outside its own body.
 */
export function RunActivityLayout(props, environment) {
  "widget";

  // A timer stops at the end of its interval. iOS shows an activity for at most 12 hours.
  const TIMER_HEADROOM_MS = 24 * 60 * 60 * 1000;

  const { colors, isRunning, targetMs, text, timerStartsAt, workedMs } = props;
  const hasPassedFinish = isRunning && environment.isStale;
  const isOverTarget = props.isOverTarget || hasPassedFinish;
  const isFinishClockTime = isRunning && !isOverTarget;
  const runningColor = isOverTarget ? colors.danger : colors.accent;
  const statusColor = isRunning ? runningColor : colors.textMuted;

  const buildInterval = (durationMs) => ({
    lower: new Date(timerStartsAt),
    upper: new Date(timerStartsAt + durationMs),
  });

  // The extension applies the modifiers of a Text twice, so padding belongs on a stack.
  const buildTextStyle = ({ size, color, weight = "bold", lineCount = 1 }) => [
    font({ size, weight }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(lineCount),
  ];

  const buildShrinkingStyle = (style) => buildTextStyle(style).concat(minimumScaleFactor(0.6));

  const renderLogo = (size) => (
    <ZStack
      modifiers={[
        frame({ width: size, height: size }),
        background(colors.logo),
        clipShape("roundedRectangle", size / 4),
        accessibilityElement("ignore"),
        accessibilityLabel(text.status),
      ]}
    >
      <Image
        systemName={isRunning ? "chart.pie.fill" : "pause.fill"}
        size={size * 0.6}
        color={colors.text}
      />
    </ZStack>
  );

  // A ticking Text fills all the width that it is offered, so the width is fixed.
  const renderWorkedTime = ({ size, width, color = colors.text, alignment = "leading" }) => {
    const modifiers = buildShrinkingStyle({ size, color }).concat(
      multilineTextAlignment(alignment),
      frame({ width, alignment }),
    );
    if (!isRunning) return <Text modifiers={modifiers}>{text.workedTime}</Text>;
    const timerInterval = buildInterval(workedMs + TIMER_HEADROOM_MS);
    return <Text timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />;
  };

  const renderMetric = ({ label, labelSize, value, valueStyle, priority }) => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[accessibilityElement("combine"), layoutPriority(priority)]}
    >
      {label && (
        <Text
          modifiers={buildShrinkingStyle({
            size: labelSize,
            color: colors.textMuted,
            weight: "medium",
          })}
        >
          {label}
        </Text>
      )}
      <Text modifiers={buildShrinkingStyle(valueStyle)}>{value}</Text>
    </VStack>
  );

  // A phrase such as "0:48 after resume" wraps onto two smaller lines.
  const renderFinish = ({ size, labelSize, hasLabel = true }) =>
    renderMetric({
      label: hasLabel && text.finishLabel,
      labelSize,
      value: hasPassedFinish ? text.overTarget : text.finish,
      valueStyle: {
        size: isFinishClockTime ? size : labelSize + 1,
        color: isOverTarget ? colors.danger : colors.text,
        lineCount: isFinishClockTime ? 1 : 2,
      },
      priority: 1,
    });

  const renderBalance = ({ size, labelSize }) =>
    renderMetric({
      label: text.balanceLabel,
      labelSize,
      value: text.balance,
      valueStyle: { size, color: props.isBalanceNegative ? colors.danger : colors.success },
      priority: 2,
    });

  const renderProgress = () => {
    if (targetMs === 0) return null;
    const modifiers = [
      progressViewStyle("linear"),
      labelsHidden(),
      tint(isOverTarget ? colors.danger : colors.progress),
    ];
    if (isOverTarget) return <ProgressView value={1} modifiers={modifiers} />;
    if (!isRunning) {
      return <ProgressView value={Math.min(workedMs / targetMs, 1)} modifiers={modifiers} />;
    }
    const timerInterval = buildInterval(targetMs);
    return <ProgressView timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />;
  };

  const title = (
    <Text modifiers={buildTextStyle({ size: 15, color: colors.text })}>{text.title}</Text>
  );

  const status = (
    <Text modifiers={buildTextStyle({ size: 13, color: statusColor }).concat(layoutPriority(1))}>
      {text.status}
    </Text>
  );

  const metrics = (
    <HStack spacing={0}>
      {renderWorkedTime({ size: 36, width: 140 })}
      <Spacer minLength={8} />
      {renderFinish({ size: 19, labelSize: 12 })}
      <Spacer minLength={8} />
      {renderBalance({ size: 19, labelSize: 12 })}
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={8}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={8}>
          {renderLogo(22)}
          {title}
          <Spacer minLength={0} />
          {status}
        </HStack>
        {metrics}
        {renderProgress()}
      </VStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[
          padding({ horizontal: 10, vertical: 6 }),
          activityBackgroundTint(colors.background),
        ]}
      >
        <HStack spacing={6}>
          {renderLogo(18)}
          {renderWorkedTime({ size: 22, width: 104 })}
        </HStack>
        <HStack spacing={0}>
          {/* The watch has the height for two lines: a label and a time, or a phrase. */}
          {renderFinish({ size: 15, labelSize: 10, hasLabel: isFinishClockTime })}
          <Spacer minLength={6} />
          {renderBalance({ size: 15, labelSize: 10 })}
        </HStack>
      </VStack>
    ),
    compactLeading: renderLogo(22),
    compactTrailing: renderWorkedTime({
      size: 14,
      width: 58,
      color: statusColor,
      alignment: "trailing",
    }),
    minimal: renderLogo(22),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{renderLogo(22)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{status}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ horizontal: 8, bottom: 4 })]}>
        {title}
        {metrics}
        {renderProgress()}
      </VStack>
    ),
  };
}
