export { default as JobForm } from "./components/JobForm";
export { default as JobList } from "./components/JobList";
export { default as useJobSearch } from "./hooks/useJobSearch";
