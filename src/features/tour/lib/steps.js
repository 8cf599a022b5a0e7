/** `name` is that of the step's `TourTarget` and of its texts. `tabName` is the tab that it shows. */
export const TOUR_STEPS = [
  { name: "tabs", tabName: "Today" },
  { name: "jobs", tabName: "Jobs" },
  { name: "newRun", tabName: "Today" },
  { name: "runList", tabName: "Today", needsQueuedRun: true },
  { name: "startButton", tabName: "Today", needsQueuedRun: true },
  { name: "period", tabName: "Period" },
  { name: "settings", tabName: "Settings" },
];
