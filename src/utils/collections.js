export function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Groups `items` into a Map that keeps their order. Hermes has no `Map.groupBy`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Orders by UTF-16 code unit, which is chronological for ISO dates and times. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Looks up an id that came from a link, where "constructor" must not match a prototype member. */
export function findById(recordsById, id) {
  return Object.hasOwn(recordsById, id) ? recordsById[id] : undefined;
}
