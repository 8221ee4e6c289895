import { isSolid } from '../image/components';
import { getFillRatio, getHeight, getHorizontalGap, getVerticalGap, getWidth } from './boxes';
import { createDisjointSets } from './disjointSets';

const MIN_DOT_FILL_RATIO = 0.6;
const MIN_DOT_COUNT = 7;
// In lengths of a dot along its rule.
const MAX_DOT_GAP = 2.2;

const isRound = (dot) => Math.abs(getWidth(dot) - getHeight(dot)) <= getWidth(dot) / 4;

function areConsecutiveDots(a, b) {
  // Round dots may follow a curve, such as the corner of a frame.
  const maxCrossGap = isRound(a) && isRound(b) ? getWidth(a) : 0;
  const isAligned = (getGap, getLength, getCrossGap) =>
    getCrossGap(a, b) < maxCrossGap &&
    getGap(a, b) <= MAX_DOT_GAP * Math.min(getLength(a), getLength(b));
  return (
    Math.max(a.area, b.area) <= 2.5 * Math.min(a.area, b.area) &&
    (isAligned(getHorizontalGap, getWidth, getVerticalGap) ||
      isAligned(getVerticalGap, getHeight, getHorizontalGap))
  );
}

/** Returns the components, given in row order, that form dotted or dashed rules and leaders. */
export function findDottedRules(components) {
  const dots = components.filter(
    (component) => isSolid(component) && getFillRatio(component) >= MIN_DOT_FILL_RATIO,
  );
  const sets = createDisjointSets(dots);
  dots.forEach((dot, index) => {
    const maxTop = dot.bottom + getHeight(dot) * MAX_DOT_GAP;
    for (let other = index + 1; dots[other]?.top <= maxTop; other++) {
      if (areConsecutiveDots(dot, dots[other])) sets.joinSets(index, other);
    }
  });
  return sets
    .listSets()
    .filter((chain) => chain.length >= MIN_DOT_COUNT)
    .flat();
}
