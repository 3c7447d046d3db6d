import { openApp } from '../support/openApp';
import type { Scenes } from './Scene';

export const navigationScenes: Scenes = {
  'keyboard-shortcuts': async ({ page, robin }) => {
    await openApp(page, robin, '/today');
    await page.getByRole('heading', { level: 1 }).click();
    await page.keyboard.press('?');
    await page.getByRole('dialog').waitFor();
  },
};
