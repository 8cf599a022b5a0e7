import usePeriodSummary from "./usePeriodSummary";

export default function useDayFigures(date) {
  return usePeriodSummary(date).days.find((day) => day.date === date);
}
