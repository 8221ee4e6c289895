/** Aligns `text` to `pivot` by edit distance. Slot 2i holds what precedes pivot[i], 2i + 1 its match. */
function alignText(pivot, text) {
  const costs = Array.from({ length: pivot.length + 1 }, (_, row) =>
    Array.from({ length: text.length + 1 }, (__, column) => row + column),
  );
  const getDiagonalCost = (row, column) =>
    costs[row - 1][column - 1] + (pivot[row - 1] === text[column - 1] ? 0 : 1);
  for (let row = 1; row <= pivot.length; row++) {
    for (let column = 1; column <= text.length; column++) {
      const gapCost = Math.min(costs[row - 1][column], costs[row][column - 1]) + 1;
      costs[row][column] = Math.min(gapCost, getDiagonalCost(row, column));
    }
  }

  const slots = new Array(2 * pivot.length + 1).fill('');
  let [row, column] = [pivot.length, text.length];
  while (column > 0) {
    if (row > 0 && costs[row][column] === getDiagonalCost(row, column)) {
      slots[2 * --row + 1] = text[--column];
    } else if (row > 0 && costs[row][column] === costs[row - 1][column] + 1) {
      row--;
    } else {
      slots[2 * row] = text[--column] + slots[2 * row];
    }
  }
  return { slots, distance: costs[pivot.length][text.length] };
}

function findMaximum(items, getScore) {
  return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));
}

/**
 * Merges several readings `{ text, confidence }` of one line by a vote on each character, weighted
 * by confidence. Tesseract's slips differ between renderings, so they rarely win a majority.
 */
export function mergeReadings(readings) {
  const getWeight = ({ confidence }) => (confidence + 1) ** 2;
  const sumWeights = (getFactor) =>
    readings.reduce((sum, reading, index) => sum + getWeight(reading) * getFactor(index), 0);
  const alignments = findMaximum(
    readings.map((pivot) => readings.map(({ text }) => alignText(pivot.text, text))),
    (candidates) => -sumWeights((index) => candidates[index].distance),
  );
  const characters = alignments[0].slots.map((_, slotIndex) => {
    const votes = alignments.map(({ slots }) => slots[slotIndex]);
    return findMaximum(votes, (vote) => sumWeights((index) => (votes[index] === vote ? 1 : 0)));
  });
  return {
    text: characters.join('').trim(),
    confidence: Math.max(...readings.map(({ confidence }) => confidence)),
  };
}
