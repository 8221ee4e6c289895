import { findComponents } from './components';
import { WHITE, downsampleImage, getPercentile, renderImage } from './grayImage';

const CELL_SIZE = 16;
const MAX_DESK_BRIGHTNESS = 0.72;
// A flattened cell lighter than this has no texture. Shaded margins are such cells.
const MAX_TEXTURE_LEVEL = 243;
const MIN_DESK_SHARE = 0.02;

/**
 * Paints a textured desk or carpet white in `flattened`, in place, since its grain looks like
 * ink. The desk is a large area that is dark in `photo`, textured and at the image's border.
 */
export function eraseDesk(flattened, photo) {
  const photoCells = downsampleImage(photo, CELL_SIZE);
  const flatCells = downsampleImage(flattened, CELL_SIZE);
  const { width, height } = photoCells;
  const maxDeskLevel = getPercentile(photo, 0.995) * MAX_DESK_BRIGHTNESS;
  const mask = renderImage(width, height, (x, y) => {
    const index = y * width + x;
    const isDark = photoCells.pixels[index] < maxDeskLevel;
    return isDark && flatCells.pixels[index] < MAX_TEXTURE_LEVEL ? 0 : WHITE;
  });
  const isDesk = ({ left, top, right, bottom, area }) =>
    area >= width * height * MIN_DESK_SHARE &&
    [left === 0, top === 0, right === width, bottom === height].filter(Boolean).length >= 2;

  // One more cell on each side covers the edge of the page.
  for (const run of findComponents(mask)
    .filter(isDesk)
    .flatMap(({ runs }) => runs)) {
    const left = Math.max(0, (run.left - 1) * CELL_SIZE);
    const right = Math.min(flattened.width, (run.right + 1) * CELL_SIZE);
    for (let y = Math.max(0, (run.y - 1) * CELL_SIZE); y < (run.y + 2) * CELL_SIZE; y++) {
      flattened.pixels.fill(WHITE, y * flattened.width + left, y * flattened.width + right);
    }
  }
}
