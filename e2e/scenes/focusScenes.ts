import { randomUUID } from 'node:crypto';
import type { FocusSessionFields } from '../../src/services/generated';
import { openApp } from '../support/openApp';
import { TestAccount } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

const REMAINING_SEC = 18 * 60 + 14;

/** Opens Focus on the second block of a cycle, unless `fields` differs. */
async function openSession(
  { page, robin }: SceneContext,
  fields: FocusSessionFields,
) {
  await robin.pushMutation('focusSession.create', {
    taskId: (await robin.findTask('Send the quarterly report'))?.id,
    deviceId: randomUUID(),
    phase: 'focus',
    startedAt: new Date().toISOString(),
    durationSec: 25 * 60,
    remainingSec: REMAINING_SEC,
    completedFocusCount: 1,
    ...fields,
  });
  await openApp(page, robin, '/focus');
  await page.getByRole('checkbox').waitFor();
}

const getRunningFields = (remainingSec: number): FocusSessionFields => ({
  state: 'running',
  endsAt: new Date(Date.now() + remainingSec * 1000).toISOString(),
});

async function openPicker({ page, t }: SceneContext, account: TestAccount) {
  await openApp(page, account, '/focus');
  await page.getByRole('button', { name: t('focus.chooseTask') }).click();
}

export const focusScenes: Scenes = {
  'focus-idle': async ({ page, sam, t }) => {
    await openApp(page, sam, '/focus');
    await page.getByText(t('focus.status.idle')).waitFor();
  },
  'focus-running': context =>
    openSession(context, getRunningFields(REMAINING_SEC)),
  'focus-paused': context => openSession(context, { state: 'paused' }),
  'focus-break-waiting': context => openSession(context, getRunningFields(0)),
  'focus-long-break': context =>
    openSession(context, {
      ...getRunningFields(9 * 60),
      phase: 'longBreak',
      durationSec: 15 * 60,
      completedFocusCount: 4,
    }),
  'focus-block-waiting': context =>
    openSession(context, { phase: 'shortBreak', state: 'finished' }),
  'focus-long-title-offline': async context => {
    const { page, robin, t } = context;
    const taskId = await robin.createTask({ title: LONG_TITLE });
    await openSession(context, { ...getRunningFields(REMAINING_SEC), taskId });
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
  },
  'focus-picker': async context => {
    await openPicker(context, context.robin);
    await context.page.getByRole('button', { name: 'Call plumber' }).waitFor();
  },
  'focus-picker-no-match': async context => {
    const { page, robin, t } = context;
    await openPicker(context, robin);
    await page.getByRole('textbox').fill('zeppelin');
    await page.getByText(t('focus.picker.noMatchTitle')).waitFor();
  },
  'focus-picker-empty': async context => {
    await openPicker(context, await TestAccount.create());
    await context.page
      .getByText(context.t('focus.picker.emptyTitle'))
      .waitFor();
  },
};
