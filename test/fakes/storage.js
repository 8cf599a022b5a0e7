/** The storage service in memory. `getTexts()` is its content, and `writes` lists each `setMany`. */
export function createFakeStorage(initialTexts = {}) {
  const texts = new Map(Object.entries(initialTexts));
  const writes = [];
  return {
    writes,
    getTexts: () => Object.fromEntries(texts),
    getAllKeys: async () => [...texts.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, texts.get(key) ?? null])),
    async setMany(textsByKey) {
      writes.push(textsByKey);
      for (const [key, text] of Object.entries(textsByKey)) texts.set(key, text);
    },
    async removeMany(keys) {
      for (const key of keys) texts.delete(key);
    },
  };
}
