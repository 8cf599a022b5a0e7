export { default as DayDisruptions } from "./components/DayDisruptions";
export { default as DisruptionForm } from "./components/DisruptionForm";
