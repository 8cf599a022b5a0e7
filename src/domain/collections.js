export const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

/** Returns a copy of `items` in ascending order of `getKey`, which gives numbers or dates. */
export const sortBy = (items, getKey) =>
  [...items].sort((left, right) => {
    const leftKey = getKey(left);
    const rightKey = getKey(right);
    if (leftKey === rightKey) return 0;
    return leftKey < rightKey ? -1 : 1;
  });

export const findById = (records, id) => records.find((record) => record.id === id) ?? null;

export const removeById = (records, id) => records.filter((record) => record.id !== id);

/** Replaces the record with the id of `record`, or appends `record`. */
export const upsertById = (records, record) =>
  findById(records, record.id)
    ? records.map((current) => (current.id === record.id ? record : current))
    : [...records, record];

export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
