/** Folds case and accents, so that "gangjarn" finds "Gångjärn". */
const toSearchText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** Keeps the items whose `getText(item)` contains every word of `query`. */
export function filterByQuery(items, query, getText) {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = toSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
