export { default as DayStartForm } from "./components/DayStartForm";
export { default as LocaleProvider } from "./components/LocaleProvider";
export { default as PaySettingsForm } from "./components/PaySettingsForm";
export { default as PaySettingsRows } from "./components/PaySettingsRows";
export { default as TargetWageReminder } from "./components/TargetWageReminder";
export { default as useTargetWageGate } from "./hooks/useTargetWageGate";
