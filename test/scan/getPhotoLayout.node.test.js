import fc from 'fast-check';
import { getPhotoLayout } from '../../src/screens/review/getPhotoLayout';

const PHOTO = { width: 2250, height: 3000 };
const VIEWPORT = { width: 358, height: 148 };
const TOLERANCE = 1e-6;

test('shows the top of the page without a source frame', () => {
  expect(getPhotoLayout(PHOTO, VIEWPORT, null)).toMatchObject({
    photoRect: { left: 0, top: 0, width: expect.closeTo(VIEWPORT.width) },
    highlightRect: null,
  });
});

test('centers the source line', () => {
  const frame = { left: 900, top: 1400, width: 500, height: 50 };
  const { left, top, width, height } = getPhotoLayout(PHOTO, VIEWPORT, frame).highlightRect;
  expect([left + width / 2, top + height / 2]).toEqual([expect.closeTo(179), expect.closeTo(74)]);
});

test('enlarges small print', () => {
  const frame = { left: 900, top: 1400, width: 300, height: 18 };
  expect(getPhotoLayout(PHOTO, VIEWPORT, frame).photoRect.width).toBe(PHOTO.width / 2);
});

test('covers the viewport wherever the source line is', () => {
  const frames = fc.record({
    left: fc.nat(PHOTO.width),
    top: fc.nat(PHOTO.height),
    width: fc.integer({ min: 1, max: PHOTO.width }),
    height: fc.integer({ min: 1, max: 400 }),
  });
  fc.assert(
    fc.property(frames, (frame) => {
      const { left, top, width, height } = getPhotoLayout(PHOTO, VIEWPORT, frame).photoRect;
      expect(Math.max(left, top)).toBeLessThanOrEqual(0);
      expect(left + width).toBeGreaterThan(VIEWPORT.width - TOLERANCE);
      expect(top + height).toBeGreaterThan(VIEWPORT.height - TOLERANCE);
    }),
    { seed: 1 },
  );
});
