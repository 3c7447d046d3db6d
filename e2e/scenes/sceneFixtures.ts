import axios from 'axios';
import { createInstance } from 'i18next';
import { resolveLocale } from '../../src/i18n/resolveLocale';
import { resources } from '../../src/locales/resources';
import { API_URL } from '../support/environment';
import { test as baseTest } from '../support/fixtures';
import { TestAccount } from '../support/TestAccount';
import type { SceneContext } from './Scene';

/** After 07:30, when the banner of the morning summary would cover a scene. */
const MORNING_HOUR = 8;

/** Returns a timezone where it is now morning. `Etc/GMT+N` is N hours behind UTC. */
function getMorningTimezone(): string {
  const hoursBehindUtc =
    ((new Date().getUTCHours() - MORNING_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const test = baseTest.extend<{ sceneContext: SceneContext }>({
  timezoneId: getMorningTimezone(),
  contextOptions: { reducedMotion: 'reduce' },

  sceneContext: async ({ page, locale, timezoneId }, provide) => {
    const { data } = await axios.post(`${API_URL}/dev/demo-accounts`, {
      locale,
      timezone: timezoneId,
    });
    const { language } = resolveLocale([locale!], Object.keys(resources));
    const t = await createInstance().init({
      resources,
      lng: language,
      fallbackLng: 'en',
      interpolation: { escapeValue: false },
    });
    await provide({
      page,
      t,
      robin: new TestAccount(data.robin),
      sam: new TestAccount(data.sam),
    });
  },
});
