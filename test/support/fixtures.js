import { readFileSync } from "node:fs";
import path from "node:path";

export const readFixture = (name) =>
  readFileSync(path.join(__dirname, "../fixtures", name), "utf8");
