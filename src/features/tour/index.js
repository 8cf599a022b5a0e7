export { default as ReplayTourRow } from "./components/ReplayTourRow";
export { default as TourProvider } from "./components/TourProvider";
export { default as TourTarget } from "./components/TourTarget";
export { useTour } from "./lib/TourContext";
