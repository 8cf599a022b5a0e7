/** `reason` is "notBackup", "damaged", "newerVersion" or "tooLarge". */
export default class BackupError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = "BackupError";
    this.reason = reason;
  }
}
