import { copyFileSync, mkdtempSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { MAX_INPUT_CHARACTER_COUNT } from '../../src/extraction/inputLimits';
import { getControl, openApp, openRoute, press } from '../support/app';
import {
  getFakeCameraOptions,
  pickPhoto,
  waitForCameraFrame,
  waitForHeading,
} from '../support/scan';
import { createLongFamily } from './longFamily';
import { scene } from './scene';

const FLAGGED_TEXTS = {
  ja: '5月10日(月) 避難訓練\n6月3日(月) 音楽会 持ち物：鍵盤ハーモニカ\n6月21日 水泳',
  en: 'May 10 Fire drill\nMonday, June 3 Concert Bring: recorder\n6/7 Bake sale',
};
const getSamplePhoto = (language) =>
  path.resolve(__dirname, `../../dev/sampleData/photos/gradeJune-${language}.jpg`);

scene.use({
  permissions: ['camera'],
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    ({}, provide, { project }) => {
      const videoPath = path.join(mkdtempSync(path.join(os.tmpdir(), 'motta-')), 'page.mjpeg');
      copyFileSync(getSamplePhoto(project.use.locale.slice(0, 2)), videoPath);
      return provide(getFakeCameraOptions(videoPath).launchOptions);
    },
    { scope: 'worker' },
  ],
});

async function reviewText(page, t, text) {
  await openRoute(page, '/scan/paste');
  await getControl(page, t('paste.label'), 'textbox').fill(text);
  await press(page, t('paste.submit'));
}

const scrollToLastCandidate = (page, t) =>
  getControl(page, t('calendar.addEvent')).scrollIntoViewIfNeeded();

scene('scan and review', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/scan');
  await waitForCameraFrame(page);
  // A browser mirrors a camera whose facing it cannot tell; a phone's back camera is not mirrored.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
  await capture('scan-camera');
  await press(page, t('scan.takePhoto'));
  await capture('scan-reading');
  await waitForHeading(page, t('review.title'));
  await press(page, /^(社会科見学|Museum visit),/);
  await capture('review');
  await press(page, /^(プール開きを削除|Delete Pool opens)$/);
  await scrollToLastCandidate(page, t);
  await capture('review-removed-and-duplicate');
  await press(page, t('common.back'));
  await capture('review-discard');
});

scene.describe(() => {
  scene.use({ permissions: [] });

  scene('scan without the camera', async ({ page, t, capture }) => {
    await openApp(page);
    await openRoute(page, '/scan');
    await waitForHeading(page, t('scan.cameraUnavailable'));
    await capture('scan-denied');
    await pickPhoto(page, Buffer.from('not an image'), t('scan.pickPhoto'));
    await capture('scan-unreadable');
    await page.getByRole('dialog').getByRole('button').click();
    await pickPhoto(page, path.join(__dirname, '../fixtures/no-dates.jpg'), t('scan.pickPhoto'));
    await waitForHeading(page, t('review.noDates.title'));
    await capture('review-no-dates');
    await press(page, t('review.noDates.enterManually'));
    await capture('review-manual-entry');
  });
});

scene('pasted text', async ({ page, t, language, capture }) => {
  await openApp(page);
  await openRoute(page, '/scan/paste');
  await capture('paste');
  await reviewText(page, t, 'text '.repeat(MAX_INPUT_CHARACTER_COUNT / 4));
  await capture('paste-too-large');
  await reviewText(page, t, FLAGGED_TEXTS[language]);
  await capture('review-flagged');
});

scene('review of a follow-up notice', async ({ page, t, language, capture }) => {
  const followUpTexts = {
    ja: '5月29日 運動会 持ち物：水筒、タオル、お弁当',
    en: 'May 29 Sports day\nBring: water bottle, towel, lunch',
  };
  await openApp(page, { hasSampleFamily: true });
  await reviewText(page, t, followUpTexts[language]);
  await capture('review-follow-up');
});

scene('review with the longest texts', async ({ page, t, language, capture }) => {
  const { children, events } = createLongFamily(language);
  await openApp(page, { children });
  const lines = Array.from({ length: 34 }, (_, index) =>
    index < 30 ? `6月${index + 1}日 遠足${index + 1}班` : `7月${index - 29}日 水泳${index}班`,
  );
  await reviewText(page, t, lines.join('\n'));
  await capture('review-omitted');
  await page.evaluate(({ title, time, note, supplies: labels }) => {
    const { store } = globalThis.mottaDev;
    const [{ id, draft }] = store.getState().scan.current.candidates;
    const supplies = labels.map((label) => ({ id: label, label }));
    const payload = { id, draft: { ...draft, title, time, note, supplies } };
    store.dispatch({ type: 'scan/candidateSaved', payload });
  }, events[0]);
  await page
    .getByText(events[0].title)
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await capture('review-long');
});

scene('newsletters', async ({ page, t, language, capture }) => {
  await openApp(page, { hasSampleFamily: true });
  await openRoute(page, '/events');
  await press(page, t('allEvents.newsletters'), 'tab');
  await capture('newsletters');
  await page.getByRole('searchbox').fill({ ja: 'なわとび', en: 'rope' }[language]);
  await capture('newsletters-no-results');
  await page.getByRole('searchbox').fill({ ja: '水筒', en: 'bottle' }[language]);
  await capture('newsletters-search');
  await press(page, /^(学年だより|Grade 2 News)/);
  await capture('newsletter');
  await press(page, t('newsletter.delete'));
  await capture('newsletter-delete');
  await press(page, t('common.cancel'));
  await press(page, t('newsletter.enlargePhoto'));
  await capture('newsletter-photo');
  await press(page, t('common.close'));

  const sourceRow = getControl(page, new RegExp(`^${t('newsletter.sourcePhoto')}`));
  await press(page, /^(図工|Art class)/);
  await sourceRow.scrollIntoViewIfNeeded();
  await capture('detail-source-photo');
  await press(page, t('common.back'));
  await page.evaluate(() => globalThis.mottaDev.services.photoStore.deleteAllPhotos());
  await press(page, /^(図工|Art class)/);
  await sourceRow.scrollIntoViewIfNeeded();
  await capture('detail-source-photo-missing');
  await sourceRow.click();
  await capture('newsletter-photo-missing');
});

scene('no newsletters', async ({ page, t, capture }) => {
  await openApp(page);
  await openRoute(page, '/events');
  await press(page, t('allEvents.newsletters'), 'tab');
  await capture('newsletters-empty');
});
