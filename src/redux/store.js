import { configureStore } from "@reduxjs/toolkit";

import { createSerialQueue } from "../helpers/serialQueue";
import { createPersistenceMiddleware } from "./persistence/middleware";
import { createWriteQueue } from "./persistence/writeQueue";
import { rootReducer } from "./rootReducer";
import { writeSettled } from "./slices/session";

/** Uses the `clock`, `createId`, `getLocale`, `storage` and `safetyStorage` services. */
export function createStore(services) {
  const writeQueue = createWriteQueue(services.storage, (isSuccess) =>
    store.dispatch(writeSettled(isSuccess)),
  );
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, writeQueue, enqueueCommand: createSerialQueue() } },
        // Both checks walk the whole state on every action of a development build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(writeQueue)),
  });
  return store;
}
