import { createFakeStorage } from "../../../test/fakes/storage";
import { readTexts, serializeEntries } from "./valueParts";

const toUtf8AndBack = (texts) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, Buffer.from(text).toString()]),
  );

test("a short value is its JSON text under its own key", () => {
  expect(serializeEntries([["jobs", [1]]])).toEqual({ jobs: "[1]" });
});

test("no part of a long value reaches 1 MB", () => {
  const texts = Object.values(serializeEntries([["jobs", "€".repeat(1_000_000)]]));
  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(1_000_000);
});

test("a long value of surrogate pairs reads back whole from UTF-8", async () => {
  const value = "🔩".repeat(400_000);
  const storage = createFakeStorage(toUtf8AndBack(serializeEntries([["jobs", value]])));
  expect((await readTexts(storage, ["jobs"])).jobs === JSON.stringify(value)).toBe(true);
});

test("a missing part makes the value unreadable", async () => {
  const storage = createFakeStorage({ jobs: "parts:2", "jobs#1": "[]" });
  await expect(readTexts(storage, ["jobs"])).rejects.toThrow("jobs#2 is missing");
});
