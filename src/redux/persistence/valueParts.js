// Android cannot read back a value of about 2 MB. A long JSON text is therefore stored under
// `key#1` to `key#N`, and `key` itself holds `parts:N`.
import StoredDataError from "./StoredDataError";

// At no more than 3 UTF-8 bytes per UTF-16 code unit, a part stays under 1 MB.
const MAX_PART_LENGTH = 330_000;
const PART_COUNT_PATTERN = /^parts:(\d{1,4})$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

const toPartKey = (key, partIndex) => `${key}#${partIndex + 1}`;

function splitText(text) {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would not survive conversion to UTF-8.
    const end = HIGH_SURROGATE_PATTERN.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Converts `[key, value]` pairs to the texts by key that `storage.setMany` takes. */
export function serializeEntries(entries) {
  const texts = {};
  for (const [key, value] of entries) {
    const parts = splitText(JSON.stringify(value));
    if (parts.length === 1) {
      texts[key] = parts[0];
      continue;
    }
    texts[key] = `parts:${parts.length}`;
    for (const [partIndex, part] of parts.entries()) texts[toPartKey(key, partIndex)] = part;
  }
  return texts;
}

/** Resolves the whole JSON text of each of `keys`, or null for a key that is not stored. */
export async function readTexts(storage, keys) {
  const texts = await storage.getMany(keys);
  for (const key of keys) {
    const match = PART_COUNT_PATTERN.exec(texts[key] ?? "");
    if (!match) continue;
    const partKeys = Array.from({ length: Number(match[1]) }, (_, index) => toPartKey(key, index));
    const parts = await storage.getMany(partKeys);
    const missingKey = partKeys.find((partKey) => parts[partKey] === null);
    if (missingKey) throw new StoredDataError("unreadable", `${missingKey} is missing`);
    texts[key] = partKeys.map((partKey) => parts[partKey]).join("");
  }
  return texts;
}
