import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { createNodeTextRecognizer } from '../../dev/ocr/nodeTextRecognizer';

// Pages use the app's own font, so the tests do not depend on the system's fonts.
const FONT_PATH =
  require.resolve('@expo-google-fonts/m-plus-rounded-1c/400Regular/MPLUSRounded1c_400Regular.ttf');
const PAGE_SIZE = { width: 1000, height: 700 };
const EXCURSION_LINE = '5月20日 遠足 持ち物：水筒、お弁当';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'motta-ocr-'));
const recognizer = createNodeTextRecognizer();

afterAll(async () => {
  await recognizer.terminate();
  fs.rmSync(directory, { recursive: true });
});

async function renderText({ text, left = 100, top = 100, color = 'black' }) {
  const markup = `<span foreground="${color}">${text}</span>`;
  const options = { text: markup, font: 'Rounded Mplus 1c 32', fontfile: FONT_PATH, rgba: true };
  return { input: await sharp({ text: options }).png().toBuffer(), left, top };
}

/** Returns a sharp pipeline of a white page with the SVG `shapes` and the `texts` on it. */
async function renderPage(texts, shapes = '') {
  const svg = `<svg width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">
    <rect width="100%" height="100%" fill="white"/>${shapes}</svg>`;
  const overlays = await Promise.all(texts.map(renderText));
  return sharp(await sharp(Buffer.from(svg)).composite(overlays).png().toBuffer());
}

async function recognizeLines(page) {
  const filePath = path.join(fs.mkdtempSync(path.join(directory, 'page-')), 'page.jpg');
  await page.toFile(filePath);
  const { blocks } = await recognizer.recognize(filePath);
  return blocks.flatMap((block) => block.lines);
}

async function recognizeTexts(page) {
  return (await recognizeLines(page)).map((line) => line.text);
}

test.each([
  EXCURSION_LINE,
  '●6/3 授業参観 13:30～14:15',
  'Friday 21 May: bring £2 and a water bottle',
])('reads the line "%s"', async (text) => {
  const [actual] = await recognizeTexts(await renderPage([{ text }]));
  expect(actual.replace(/ /g, '')).toBe(text.replace(/ /g, ''));
});

test('returns each cell of a skewed table as its own line', async () => {
  const cells = [
    { text: '7', left: 125, top: 115 },
    { text: '水', left: 175, top: 115 },
    { text: '避難訓練', left: 230, top: 115 },
    { text: '8', left: 125, top: 175 },
    { text: '木', left: 175, top: 175 },
    { text: '身体測定', left: 230, top: 175 },
  ];
  const rules = `<path stroke="black" stroke-width="2" fill="none"
    d="M100 100H700V220H100ZM100 160H700M162 100V220M218 100V220"/>`;
  const page = (await renderPage(cells, rules)).rotate(3, { background: '#975' });
  expect((await recognizeTexts(page)).sort()).toEqual(cells.map(({ text }) => text).sort());
});

test('reads white text on a dark band', async () => {
  const band = '<rect x="60" y="70" width="600" height="90" fill="#243"/>';
  const page = await renderPage([{ text: '運動会のお知らせ', color: 'white' }], band);
  expect(await recognizeTexts(page)).toEqual(['運動会のお知らせ']);
});

test('reads vertical text', async () => {
  const column = '来週は書道の用意が必要です';
  const characters = [...column].map((text, index) => ({ text, top: 100 + index * 35 }));
  expect(await recognizeTexts(await renderPage(characters))).toEqual([column]);
});

test('reports frames in the pixels of a photo that it had to downscale', async () => {
  const page = await renderPage([{ text: EXCURSION_LINE, left: 200, top: 300 }]);
  const [{ frame }] = await recognizeLines(page.resize(PAGE_SIZE.width * 3));
  expect(Math.abs(frame.left - 600)).toBeLessThan(20);
  expect(Math.abs(frame.top - 900)).toBeLessThan(20);
});

test('honors the EXIF orientation', async () => {
  const page = await renderPage([{ text: '授業参観のお知らせ' }]);
  const rotatedPage = page.rotate(270).withMetadata({ orientation: 6 });
  expect(await recognizeTexts(rotatedPage)).toEqual(['授業参観のお知らせ']);
});

test('returns no lines for a blank page', async () => {
  expect(await recognizeLines(await renderPage([]))).toEqual([]);
});

test('returns no lines for a sideways page', async () => {
  const texts = [100, 160, 220, 280, 340].map((top) => ({ text: EXCURSION_LINE, top }));
  expect(await recognizeTexts((await renderPage(texts)).rotate(90))).toEqual([]);
});

test('rejects a file that is not an image, naming it', async () => {
  const filePath = path.join(directory, 'notes.jpg');
  fs.writeFileSync(filePath, 'not an image');
  await expect(recognizer.recognize(filePath)).rejects.toThrow(
    `Cannot decode the image at ${filePath}`,
  );
});
