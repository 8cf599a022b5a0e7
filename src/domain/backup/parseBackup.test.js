import { readFixture } from "../../../test/support/fixtures";
import { summarizeSnapshot } from "../snapshots";
import { parseBackup } from "./parseBackup";

const EXAMPLE = readFixture("backup-v1-minimal.json");
const DEEP_ARRAY = "[".repeat(100_000) + "]".repeat(100_000);

function editExample(edit) {
  const backup = JSON.parse(EXAMPLE);
  edit(backup);
  return JSON.stringify(backup);
}

/** Returns the example with `value` at the dotted `path`. Undefined removes the field. */
function setField(path, value) {
  const keys = path.split(".");
  const lastKey = keys.pop();
  return editExample((backup) => {
    keys.reduce((node, key) => node[key], backup)[lastKey] = value;
  });
}

const reverseKeys = (key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["a byte order mark", `\uFEFF${EXAMPLE}`],
  ["CRLF line ends", EXAMPLE.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(JSON.parse(EXAMPLE), null, "\t")],
  ["another key order", JSON.stringify(JSON.parse(EXAMPLE), reverseKeys)],
  [
    "lines and segments in another order",
    editExample(({ runLines, segments }) => [runLines.reverse(), segments.reverse()]),
  ],
  ["an instant with a UTC offset", setField("segments.0.start", "2026-12-22T07:00+01:00")],
  ["an unknown field", setField("jobs.0.colour", "red")],
])("a backup saved with %s parses the same", async (description, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(EXAMPLE));
});

test.each([
  ["an empty file", ""],
  ["null", "null"],
  ["another JSON object", '{"jobs": []}'],
  ["a deeply nested array", DEEP_ARRAY],
])("%s is not a backup", async (description, text) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ reason: "notBackup" });
});

test.each([
  ["formatVersion", "1", "formatVersion"],
  ["settings", undefined, "settings"],
  ["runLines", undefined, "runLines is not an array"],
  ["jobs.0", null, "jobs.0"],
  ["jobs.0.valuePerRound", "500", "jobs.0.valuePerRound"],
  ["jobs.0.valuePerRound", 1e308, "jobs.0.valuePerRound"],
  ["jobs.1.id", "f096de85-33dd-46e7-88c5-9008d0d2188a", "is a duplicate"],
  ["settings.targetHourlyWage", 0, "settings.targetHourlyWage"],
  ["runs.0.state", "done", "runs.0.state"],
  ["runs.0.state", "running", "runs[0] is running with 0 open segments"],
  ["runs.0.finishedAt", null, "without finishedAt"],
  ["runLines.0.runId", "missing", "runLines[0].runId (missing) matches no run"],
  ["segments.0.runId", "constructor", "segments[0].runId (constructor) matches no run"],
  ["segments.0.start", undefined, "segments.0.start"],
  ["segments.0.start", "2026-02-30T06:00:00Z", "segments.0.start"],
  ["segments.0.start", "2026-12-22T25:00:00Z", "segments.0.start"],
  ["segments.0.start", "2026-12-22T06:00:00", "segments.0.start"],
  ["segments.0.end", "2026-12-22T05:00:00Z", "precedes start"],
  ["segments.0.end", null, "runs[0] is finished with 1 open segments"],
  ["disruptions.0.date", "2027-02-29", "disruptions.0.date"],
  ["disruptions.0.date", "0001-01-01", "disruptions.0.date"],
  ["closedPeriods.0.dailyJson", "[{", "closedPeriods.0.dailyJson"],
  ["closedPeriods.0.end", "2026-12-20", "invalid bounds"],
  ["closedPeriods.0.endsAt", "2030-01-01T00:00:00Z", "invalid bounds"],
])("%s set to %j is damage", async (path, value, expectedMessage) => {
  await expect(parseBackup(setField(path, value))).rejects.toMatchObject({
    reason: "damaged",
    message: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ["deep nesting in a field", EXAMPLE.replace('"Gear housing A12"', DEEP_ARRAY)],
  [
    "two running runs",
    editExample(({ runs, segments }) => {
      for (const run of runs) run.state = "running";
      for (const segment of segments.slice(1)) segment.end = null;
    }),
  ],
  [
    "overlapping closed periods",
    editExample(({ closedPeriods }) => closedPeriods.push({ ...closedPeriods[0], id: "copy" })),
  ],
  ...[30, 2000, -3].map((length) => [`a cut at ${length} characters`, EXAMPLE.slice(0, length)]),
])("a backup with %s is damaged", async (description, text) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ reason: "damaged" });
});

test("a later formatVersion is reported before anything else is checked", async () => {
  await expect(parseBackup('{"formatVersion": 2}')).rejects.toMatchObject({
    reason: "newerVersion",
  });
});

test("a line's job may be missing", async () => {
  const { data } = await parseBackup(setField("jobs", []));
  expect(data.runs[0].lines).toHaveLength(2);
});

test("form limits do not apply", async () => {
  const { data } = await parseBackup(setField("runLines.0.rounds", 500));
  expect(data.runs[0].lines[0].rounds).toBe(500);
});

describe("a closed period without its own components", () => {
  const text = setField("closedPeriods.0.payComponents", undefined);

  test("gets the backup's active ones", async () => {
    const { data } = await parseBackup(text);
    expect(data.closedPeriods[0].payComponents).toEqual(data.payComponents);
  });

  test("still shows its stored amount", async () => {
    const { data } = await parseBackup(text);
    expect(summarizeSnapshot(data.closedPeriods[0])).toMatchObject({
      earned: 1116.5,
      otherAmount: -8.5,
    });
  });
});
