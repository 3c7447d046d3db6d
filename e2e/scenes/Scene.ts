import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestAccount } from '../support/TestAccount';

export type SceneContext = {
  page: Page;
  /** The demo accounts; each scene gets its own copy. */
  robin: TestAccount;
  sam: TestAccount;
  /** Translates into the browser's language, so that a scene works in any of them. */
  t: TFunction;
};

/** Maps a scene name to the steps that leave the page on one screen in one state. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;

export const LONG_TITLE =
  'Ask the Donaudampfschifffahrtsgesellschaft about the tickets, '
    .repeat(9)
    .slice(0, 500);
