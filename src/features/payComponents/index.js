export { default as PayComponentForm } from "./components/PayComponentForm";
export { default as PayComponentList } from "./components/PayComponentList";
