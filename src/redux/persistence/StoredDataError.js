/** `reason` is "unreadable" or "newerVersion". */
export default class StoredDataError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = "StoredDataError";
    this.reason = reason;
  }
}
