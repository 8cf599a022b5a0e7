export { default as RunListForm } from "./components/RunListForm";
export { default as useRunListDraft } from "./hooks/useRunListDraft";
