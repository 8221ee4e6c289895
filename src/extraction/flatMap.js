/**
 * Behaves as `items.flatMap(mapItem)`. The built-in method is several times slower than this loop,
 * which matters because most calls here are per line, on arrays of one or two items.
 */
export function flatMap(items, mapItem) {
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    const result = mapItem(items[index], index);
    if (Array.isArray(result)) for (const element of result) results.push(element);
    else results.push(result);
  }
  return results;
}
