import { addCornerPoints } from './frameSkew';

const MIN_VERTICAL_CHARACTER_COUNT = 3;
const MIN_VERTICAL_ASPECT_RATIO = 2;
const MIN_PERSPECTIVE_LINE_COUNT = 6;

/** Returns the direction and length of the edge along which the line is read. */
function measureLine(line) {
  const corners = line.cornerPoints;
  const [along, across] = [corners[1], corners[3]].map(({ x, y }) => ({
    x: x - corners[0].x,
    y: y - corners[0].y,
  }));
  const [alongLength, acrossLength] = [
    Math.hypot(along.x, along.y),
    Math.hypot(across.x, across.y),
  ];
  const isVertical =
    line.printedText.length >= MIN_VERTICAL_CHARACTER_COUNT &&
    acrossLength > MIN_VERTICAL_ASPECT_RATIO * alongLength;
  const edge = isVertical ? across : along;
  return {
    line,
    x: (corners[0].x + corners[2].x) / 2,
    y: (corners[0].y + corners[2].y) / 2,
    angle: Math.atan2(edge.y, edge.x),
    length: isVertical ? acrossLength : alongLength,
    thickness: isVertical ? alongLength : acrossLength,
  };
}

function subtractAngles(first, second) {
  const difference = first - second;
  return difference - 2 * Math.PI * Math.round(difference / (2 * Math.PI));
}

function getMedianAngle(measures) {
  const sorted = [...measures].sort((first, second) => first.angle - second.angle);
  let remainingLength = sorted.reduce((total, { length }) => total + length, 0) / 2;
  return sorted.find(({ length }) => (remainingLength -= length) <= 0)?.angle ?? 0;
}

/** Fits `slope = intercept + gradient * y`: under perspective, rows fan out down the page. */
function fitSlope(measures) {
  const sum = (getValue) =>
    measures.reduce((total, item) => total + item.length ** 2 * getValue(item), 0);
  const weight = sum(() => 1) || 1;
  const [meanY, meanSlope] = [sum(({ y }) => y) / weight, sum(({ angle }) => angle) / weight];
  const variance = sum(({ y }) => (y - meanY) ** 2);
  const covariance = sum(({ y, angle }) => (y - meanY) * (angle - meanSlope));
  const gradient =
    measures.length >= MIN_PERSPECTIVE_LINE_COUNT && variance > 0 ? covariance / variance : 0;
  return (y) => meanSlope + gradient * (y - meanY);
}

function straightenLines(measures, pageAngle) {
  const [cos, sin] = [Math.cos(pageAngle), Math.sin(pageAngle)];
  const rotated = measures.map(({ line, x, y, angle, length, thickness }) => ({
    line,
    x: x * cos + y * sin,
    y: y * cos - x * sin,
    angle: subtractAngles(angle, pageAngle),
    length,
    thickness,
  }));
  const getSlope = fitSlope(rotated.filter(({ angle }) => Math.abs(angle) < 0.1));
  const centerX = rotated.reduce((total, { x }) => total + x, 0) / rotated.length;
  return rotated.map(({ line: { text, printedText, frame }, x, y, angle, length, thickness }) => {
    const levelY = y - (x - centerX) * getSlope(y);
    const [width, height] =
      Math.abs(angle) > Math.PI / 4 ? [thickness, length] : [length, thickness];
    return {
      text,
      printedText,
      frame,
      left: x - width / 2,
      right: x + width / 2,
      top: levelY - height / 2,
      bottom: levelY + height / 2,
      dateCell: null,
      sizeRatio: 1,
    };
  });
}

/**
 * Rotates lines so that they read left to right and top to bottom, which also turns vertical
 * writing into rows. Returns the main lines, then any passage in the other writing direction.
 */
export function deskewLines(lines) {
  const measures = addCornerPoints(lines).map(measureLine);
  const pageAngle = getMedianAngle(measures);
  const isCrosswise = ({ line, angle }) =>
    line.printedText.length >= MIN_VERTICAL_CHARACTER_COUNT &&
    Math.abs(subtractAngles(angle, pageAngle)) > Math.PI / 4;
  const mainLines = straightenLines(
    measures.filter((measure) => !isCrosswise(measure)),
    pageAngle,
  );
  const crosswise = measures.filter(isCrosswise);
  return crosswise.length === 0
    ? [mainLines]
    : [mainLines, straightenLines(crosswise, getMedianAngle(crosswise))];
}
