export { default as LiveActivitySetting } from "./components/LiveActivitySetting";
export { default as useLiveActivity } from "./hooks/useLiveActivity";
