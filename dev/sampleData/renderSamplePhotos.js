// Redraws the sample photos and the browser tests' fixtures: npx tsx dev/sampleData/renderSamplePhotos.js
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../e2e/support/findChromium';
import { SAMPLE_NEWSLETTERS, getSamplePage } from './sampleNewsletters';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../e2e/fixtures');
// Chromium's fake camera plays an .mjpeg file, and one JPEG is a valid one.
const FIXTURE_LINES = {
  'field-trip.mjpeg': ['5月20日 遠足 持ち物：水筒、お弁当'],
  'no-dates.jpg': [
    '図工で使う材料のお願い',
    'ご家庭にある空き箱やリボンを、',
    '少しずつ集めておいてください。',
  ],
};

function createFontFace(weightName, weight) {
  const file = require.resolve(
    `@expo-google-fonts/m-plus-rounded-1c/${weightName}/MPLUSRounded1c_${weightName}.ttf`,
  );
  const source = `url(data:font/ttf;base64,${readFileSync(file, 'base64')})`;
  return `@font-face { font-family: Print; font-weight: ${weight}; src: ${source} }`;
}

const STYLES = `${createFontFace('400Regular', 400)} ${createFontFace('700Bold', 700)}
  body { margin: 0; background: #C9AE8C; color: #26222A; font: 31px/1.7 Print }
  main { position: absolute; inset: 70px 60px; padding: 60px 54px; background: #FDFCF7;
    box-shadow: 0 6px 24px #0004; rotate: 0.5deg }
  header { padding: 28px 44px; border: 4px solid var(--accent); border-radius: 28px }
  h1 { margin: 0; font-size: 62px; line-height: 1.4 }
  h2 { margin: 44px 0 6px; font-size: 36px }
  p { margin: 0 } header + p { margin-top: 40px }
  table { width: 100%; border-collapse: collapse; border-top: 4px solid var(--accent) }
  td { padding: 22px 14px 22px 0; border-bottom: 2px solid #B9B5B0; white-space: nowrap }
  td:not(:last-child) { font-weight: 700 }
  .large { font-size: 50px; line-height: 2 }`;

function renderNewsletter({ color, title, sender, greeting, heading, rows, closing }) {
  const tableRows = rows.map((cells) => `<tr><td>${cells.join('<td>')}`).join('');
  return `<main style="--accent: ${color}"><header><h1>${title}</h1><p>${sender}</p></header>
    <p>${greeting}</p><h2>${heading}</h2><table>${tableRows}</table>
    <h2>${closing[0]}</h2><p>${closing[1]}</p></main>`;
}

async function renderPhotos() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  await page.setContent(`<!doctype html><style>${STYLES}</style><body></body>`);

  async function savePhoto(html, filePath) {
    await page.evaluate(async (body) => {
      document.body.innerHTML = body;
      await Promise.all([...document.fonts].map((font) => font.load()));
    }, html);
    await page.screenshot({ path: filePath, type: 'jpeg', quality: 60 });
  }

  for (const name of Object.keys(SAMPLE_NEWSLETTERS)) {
    for (const language of ['ja', 'en']) {
      const filePath = path.join(__dirname, 'photos', `${name}-${language}.jpg`);
      await savePhoto(renderNewsletter(getSamplePage(name, language)), filePath);
    }
  }
  for (const [fileName, lines] of Object.entries(FIXTURE_LINES)) {
    const html = `<main class="large">${lines.join('<br>')}</main>`;
    await savePhoto(html, path.join(FIXTURE_DIRECTORY, fileName));
  }
  await browser.close();
}

renderPhotos();
