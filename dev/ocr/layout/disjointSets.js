/** Union-find over `items`, addressed by index. `listSets` keeps the order of `items`. */
export function createDisjointSets(items) {
  const parents = Int32Array.from(items, (_, index) => index);

  function findRoot(start) {
    let index = start;
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  return {
    joinSets(firstIndex, secondIndex) {
      parents[findRoot(firstIndex)] = findRoot(secondIndex);
    },
    listSets() {
      const sets = new Map();
      items.forEach((item, index) => {
        const root = findRoot(index);
        if (!sets.has(root)) sets.set(root, []);
        sets.get(root).push(item);
      });
      return [...sets.values()];
    },
  };
}
