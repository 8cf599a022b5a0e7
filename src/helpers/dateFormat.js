import { HOUR_MS, MINUTE_MS } from "../domain/time";
import { NO_BREAK_SPACE } from "./numberFormat";

const DATE_STYLES = {
  weekdayInitial: { weekday: "narrow" },
  weekday: { weekday: "long" },
  day: { day: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  monthYear: { year: "numeric", month: "short" },
  shortWeekdayDate: { weekday: "short", month: "short", day: "numeric" },
  weekdayDate: { weekday: "long", month: "short", day: "numeric" },
  withYear: { year: "numeric", month: "short", day: "numeric" },
};

export const getYear = (date) => date.slice(0, 4);

const isSameMonth = (date, otherDate) => date.slice(0, 7) === otherDate.slice(0, 7);

function getTimeStyle(uses24hourClock) {
  const style = { hour: uses24hourClock ? "2-digit" : "numeric", minute: "2-digit" };
  if (uses24hourClock === null) return style;
  return { ...style, hourCycle: uses24hourClock ? "h23" : "h12" };
}

export function createDateFormatters({ languageTag, uses24hourClock }) {
  const styles = { ...DATE_STYLES, time: getTimeStyle(uses24hourClock) };
  const formats = {};

  // `Date` and `Intl` can disagree on the zone after travel, so `Intl` only ever sees wall clocks.
  function formatWallClock(wallClockMs, styleName) {
    formats[styleName] ??= new Intl.DateTimeFormat(languageTag, {
      ...styles[styleName],
      timeZone: "UTC",
    });
    return formats[styleName].format(wallClockMs);
  }

  function formatDate(date, styleName) {
    const text = formatWallClock(Date.parse(date), styleName);
    // A weekday always begins a line here, and many languages write it in lower case.
    return styles[styleName].weekday ? text[0].toUpperCase() + text.slice(1) : text;
  }

  /** Uses `styleName` for a date in the year of `todayDate`, and gives the year otherwise. */
  const formatNearDate = (date, todayDate, styleName) =>
    formatDate(date, getYear(date) === getYear(todayDate) ? styleName : "withYear");

  // The no-break space keeps AM or PM on the line of its time.
  const formatTimeOfDay = (wallClockMs) =>
    formatWallClock(wallClockMs, "time").replace(/\s/g, NO_BREAK_SPACE);

  const formatTime = (instant) =>
    formatTimeOfDay(instant - new Date(instant).getTimezoneOffset() * MINUTE_MS);

  const formatHour = (hour) => formatTimeOfDay(hour * HOUR_MS);

  /** Gives the years too, unless the range starts or ends in the year of `todayDate`. */
  function formatDateRange({ start, end }, todayDate = "") {
    const hasYear = ![start, end].map(getYear).includes(getYear(todayDate));
    const crossesYear = getYear(start) !== getYear(end);
    const startText = formatDate(start, hasYear && crossesYear ? "withYear" : "monthDay");
    const endText = formatDate(end, hasYear ? "withYear" : "monthDay");
    if (start === end) return endText;
    if (hasYear || !isSameMonth(start, end)) return `${startText} – ${endText}`;
    return /^\d+\.? /.test(startText)
      ? `${formatDate(start, "day")} – ${endText}`
      : `${startText} – ${formatDate(end, "day")}`;
  }

  return { formatDate, formatNearDate, formatTime, formatHour, formatDateRange };
}
