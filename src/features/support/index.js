export { default as SupportCard } from "./components/SupportCard";
export { default as useLatePurchases } from "./hooks/useLatePurchases";
