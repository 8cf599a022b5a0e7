import { createContext, useContext } from "react";

export const TourContext = createContext(null);

/** Returns `{ step, startTour, setTargetView }`. `step` is undefined while the tour is closed. */
export const useTour = () => useContext(TourContext);
