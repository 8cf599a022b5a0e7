import { DeferredContent } from "../components";

export const renderDeferred = ({ children }) => <DeferredContent>{children}</DeferredContent>;

export const renderImmediately = ({ children }) => children;
