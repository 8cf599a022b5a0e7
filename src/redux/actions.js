// Actions that several slices handle.
import { createAction } from "@reduxjs/toolkit";

/** Replaces every data slice, at launch and on restore. The payload has one field per slice. */
export const dataLoaded = createAction("dataLoaded");

/**
 * Payload: `{ runChanges, disruptionChanges, earliestDate }`. A change is `{ before, after }`, with
 * null for a record that is created or deleted.
 */
export const recordsChanged = createAction("recordsChanged");
