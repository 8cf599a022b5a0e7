import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import en from "./en.json";
import es from "./es.json";
import sv from "./sv.json";

const listEntries = (node, prefix = "") =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

const mapPlaceholders = (resource) =>
  Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
  );

function listKeysInSource() {
  const sourceDirectory = path.join(__dirname, "..");
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) => [
      ...readFileSync(path.join(sourceDirectory, fileName), "utf8").matchAll(/\bt\("([\w.]+)"/g),
    ])
    .map(([, key]) => key);
}

test.each(Object.entries({ sv, es }))(
  "%s has the keys and placeholders of en",
  (code, resource) => {
    expect(mapPlaceholders(resource)).toEqual(mapPlaceholders(en));
  },
);

test("every key that the source names is in en", () => {
  const keys = new Set(listEntries(en).map(([key]) => key.replace(/_(one|other)$/, "")));
  expect(listKeysInSource().filter((key) => !keys.has(key))).toEqual([]);
});
