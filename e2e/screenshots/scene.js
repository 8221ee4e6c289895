import path from 'node:path';
import { expect, test } from '@playwright/test';
import { createInstance } from 'i18next';
import { findLayoutProblems } from './findLayoutProblems';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 700;
// The status bar and home bar of a phone of each width.
const SAFE_AREA_INSETS = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/**
 * Defines a scene, which runs once for each language, color scheme and size. `capture(name)` saves
 * screenshots/<variant>/<name>.png and checks the layout; `t` translates as the app does.
 */
export const scene = test.extend({
  language: ({ locale }, provide) => provide(locale.slice(0, 2)),

  t: async ({ language }, provide) => {
    const translation = require(`../../locales/${language}.json`);
    const resources = { [language]: { translation } };
    const options = {
      lng: language,
      resources,
      showSupportNotice: false,
      interpolation: { escapeValue: false },
    };
    await provide(await createInstance().init(options));
  },

  capture: async ({ page, viewport }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[viewport.width],
    });
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        style: '[data-testid="dev-panel-handle"], .__expo_fast_refresh { display: none }',
      });
      expect.soft(await page.evaluate(findLayoutProblems), name).toEqual([]);
    });
  },
});
