export { default as ComparisonList } from "./components/ComparisonList";
