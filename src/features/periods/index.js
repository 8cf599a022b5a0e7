export { default as PeriodBalanceButton } from "./components/PeriodBalanceButton";
export { default as PeriodDetails } from "./components/PeriodDetails";
export { default as PeriodFigures } from "./components/PeriodFigures";
export { default as PeriodHeader } from "./components/PeriodHeader";
export { default as TodayTotals } from "./components/TodayTotals";
export { default as useDayChange } from "./hooks/useDayChange";
export { default as usePeriodSummary } from "./hooks/usePeriodSummary";
