import { eraseComponents, findComponents } from '../image/components';
import { deskewImage } from '../image/deskew';
import { eraseRules, hasRuleBetween, isFrameCorner } from '../image/eraseRules';
import { flattenIllumination } from '../image/flattenIllumination';
import { invertDarkBands } from '../image/invertDarkBands';
import { getHeight, getSize, getWidth, transposeBox } from './boxes';
import { findDottedRules } from './dottedRules';
import { groupLines } from './groupLines';

const MIN_CHARACTER_SIZE = 6;
const MAX_CHARACTER_ASPECT_RATIO = 3;
// Many characters consist of several components, so the median would be too small.
const TEXT_HEIGHT_PERCENTILE = 0.75;
// In text heights. Larger components are pictures or frames.
const MAX_COMPONENT_SIZE = 6;
const MIN_COMPONENT_AREA = 4;
// A speck lighter than this is noise, such as a remnant of a rule or of the page's edge.
const MAX_SPECK_LEVEL = 160;

function estimateTextHeight(image) {
  const sizes = findComponents(image)
    .filter((box) => {
      const minSide = Math.min(getWidth(box), getHeight(box));
      return (
        getSize(box) >= MIN_CHARACTER_SIZE && getSize(box) <= minSide * MAX_CHARACTER_ASPECT_RATIO
      );
    })
    .map(getSize)
    .sort((a, b) => a - b);
  return sizes[Math.floor(sizes.length * TEXT_HEIGHT_PERCENTILE)];
}

function findCharacterComponents(image, textHeight) {
  const hasDarkPixel = ({ y, left, right }) =>
    image.pixels
      .subarray(y * image.width + left, y * image.width + right)
      .some((value) => value < MAX_SPECK_LEVEL);
  return findComponents(image).filter(
    (component) =>
      component.area >= MIN_COMPONENT_AREA &&
      getSize(component) <= textHeight * MAX_COMPONENT_SIZE &&
      component.runs.some(hasDarkPixel),
  );
}

/** Counts the components that lie in long lines one character thick. */
function countAlignedParts(lines, textHeight) {
  return lines
    .filter((line) => getWidth(line) > getHeight(line) * 4 && getHeight(line) < textHeight * 2)
    .reduce((count, line) => count + line.parts.length, 0);
}

/**
 * Finds the text lines of a photo, which it modifies. Returns the cleaned, level `image`, its
 * `lines` and `toSourcePoint(x, y)`. When `isVertical` is set, the lines are columns and their
 * boxes are transposed.
 */
export function analyzePage(photo) {
  invertDarkBands(photo);
  const { image, toSourcePoint } = deskewImage(flattenIllumination(photo));
  eraseComponents(image, findDottedRules(findComponents(image)));
  const textHeight = estimateTextHeight(image);
  if (!textHeight) return { image, toSourcePoint, lines: [], isVertical: false };

  const rules = eraseRules(image, textHeight);
  const components = findCharacterComponents(image, textHeight).filter(
    (component) => !isFrameCorner(rules, component),
  );
  const rows = groupLines(components, textHeight, (a, b) => hasRuleBetween(rules, a, b));
  const columns = groupLines(components.map(transposeBox), textHeight, () => false);
  const isVertical =
    countAlignedParts(columns, textHeight) > 2 * countAlignedParts(rows, textHeight);
  return { image, toSourcePoint, lines: isVertical ? columns : rows, isVertical };
}
