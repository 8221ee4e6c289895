import { eraseComponents, findComponents, listLevels } from '../image/components';
import { deskewImage } from '../image/deskew';
import { eraseRules, hasRuleBetween, isFrameCorner } from '../image/eraseRules';
import { flattenIllumination } from '../image/flattenIllumination';
import { invertDarkBands } from '../image/invertDarkBands';
import { getHeight, getSize, getWidth, transposeBox } from './boxes';
import { findClusters } from './clusters';
import { findDottedRules } from './dottedRules';
import { groupLines } from './groupLines';

// A dense page has under 15,000 components. More are noise, which would take minutes to group.
const MAX_COMPONENT_COUNT = 40_000;
const MIN_CHARACTER_SIZE = 6;
const MAX_CHARACTER_ASPECT_RATIO = 3;
// Many characters consist of several components, so the median would be too small.
const TEXT_HEIGHT_PERCENTILE = 0.75;
// In text heights. Larger components are pictures or frames.
const MAX_COMPONENT_SIZE = 6;
const MIN_COMPONENT_AREA = 4;
// A speck lighter than this is noise, such as a remnant of a rule or of the page's edge.
const MAX_SPECK_LEVEL = 160;
const MIN_INKED_WIDTH_SHARE = 0.6;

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
  return findComponents(image).filter(
    (component) =>
      component.area >= MIN_COMPONENT_AREA &&
      getSize(component) <= textHeight * MAX_COMPONENT_SIZE &&
      listLevels(image, component).some((level) => level < MAX_SPECK_LEVEL),
  );
}

/** Text is long, one character thick and closely set, unlike characters aligned across lines. */
function isRunningText(line, textHeight) {
  const inkedWidth = findClusters(line).reduce((sum, cluster) => sum + getWidth(cluster), 0);
  return (
    getWidth(line) > getHeight(line) * 4 &&
    getHeight(line) < textHeight * 2 &&
    inkedWidth > getWidth(line) * MIN_INKED_WIDTH_SHARE
  );
}

function countAlignedParts(lines, textHeight) {
  return lines
    .filter((line) => isRunningText(line, textHeight))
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
  const emptyPage = { image, toSourcePoint, lines: [], isVertical: false };
  const inkComponents = findComponents(image);
  if (inkComponents.length > MAX_COMPONENT_COUNT) return emptyPage;
  eraseComponents(image, findDottedRules(inkComponents));
  const textHeight = estimateTextHeight(image);
  if (!textHeight) return emptyPage;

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
