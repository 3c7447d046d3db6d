import { TestAccount } from '../support/TestAccount';
import { openApp } from '../support/openApp';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

const PULL_URL = /\/sync(\?|$)/;

async function typeCapture({ page, robin, t }: SceneContext, text: string) {
  await openApp(page, robin);
  await page
    .getByRole('button', { name: t('capture.inbox.review'), exact: true })
    .waitFor();
  await page.getByRole('textbox', { name: t('capture.inputLabel') }).fill(text);
}

async function openVoiceSheet(
  { page, robin, t }: SceneContext,
  endReason: string | undefined,
  expectedText: string,
) {
  await openApp(page, robin);
  await page.evaluate(reason => {
    Object.assign(globalThis, { cannedSpeechEndReason: reason });
  }, endReason);
  await page.getByRole('button', { name: t('capture.voice.title') }).click();
  await page.getByRole('dialog').getByText(expectedText).waitFor();
}

export const captureScenes: Scenes = {
  inbox: context => typeCapture(context, ''),
  'inbox-typing': context =>
    typeCapture(context, 'Buy paint tomorrow 9am #Home @err'),
  'inbox-typing-long': context =>
    typeCapture(context, `#Home @errand @phone @town @soon ${LONG_TITLE}`),
  'inbox-refused': async context => {
    await typeCapture(context, '#Home @errand ');
    await context.page.keyboard.press('Enter');
    await context.page.getByRole('alert').waitFor();
  },
  'inbox-long-title': async context => {
    await typeCapture(context, `${LONG_TITLE} #Home @errand`);
    await context.page.keyboard.press('Enter');
    await context.page.getByRole('button', { name: LONG_TITLE }).waitFor();
  },
  'inbox-loading': async ({ page, robin }) => {
    await page.route(PULL_URL, () => {});
    await openApp(page, robin);
    await page.getByRole('progressbar').waitFor();
  },
  'inbox-not-loaded': async ({ page, robin, t }) => {
    await page.route(PULL_URL, route => route.abort());
    await openApp(page, robin);
    await page.getByText(t('review.firstPull.offlineTitle')).waitFor();
  },
  'inbox-empty-offline': async ({ page, t }) => {
    await openApp(page, await TestAccount.create());
    await page.getByText(t('capture.inbox.emptyTitle')).waitFor();
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
  },
  'voice-listening': context => openVoiceSheet(context, undefined, 'closes'),
  'voice-interrupted': context =>
    openVoiceSheet(
      context,
      'interrupted',
      context.t('capture.voice.status.interrupted'),
    ),
  'voice-nothing-heard': context =>
    openVoiceSheet(
      context,
      'noSpeech',
      context.t('capture.voice.status.noSpeech'),
    ),
  'voice-denied': context =>
    openVoiceSheet(context, 'denied', context.t('capture.voice.deniedTitle')),
  'voice-unavailable': context =>
    openVoiceSheet(
      context,
      'unavailable',
      context.t('capture.voice.unavailableTitle'),
    ),
};
