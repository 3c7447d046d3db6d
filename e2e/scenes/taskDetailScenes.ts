import { randomUUID } from 'node:crypto';
import { openApp } from '../support/openApp';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

async function openTask(
  { page, robin, t }: SceneContext,
  title = 'Call plumber',
) {
  const task = await robin.findTask(title);
  await openApp(page, robin, `/tasks/${task?.id}`);
  const titleInput = page.getByRole('textbox', {
    name: t('review.detail.title'),
  });
  await titleInput.waitFor();
  return titleInput;
}

async function openSheet(context: SceneContext, buttonName: string) {
  const { page } = context;
  await openTask(context);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').waitFor();
}

export const taskDetailScenes: Scenes = {
  'task-detail': async context => {
    await openTask(context);
  },
  'task-detail-pane': async ({ page, robin }) => {
    const task = await robin.findTask('Call plumber');
    await openApp(page, robin, `/today?taskId=${task?.id}`);
    await page.getByRole('checkbox', { name: 'Call plumber' }).waitFor();
  },
  'task-detail-when': context =>
    openSheet(context, context.t('review.detail.when')),
  'task-detail-project': context =>
    openSheet(context, context.t('common.project')),
  'task-detail-tags': async context => {
    await openSheet(context, context.t('common.tags'));
    await context.page.getByRole('dialog').getByRole('textbox').fill('n');
  },
  'task-detail-delete': context =>
    openSheet(context, context.t('review.detail.delete')),
  'task-detail-done': async context => {
    await openTask(context, 'Water the plants');
  },
  'task-detail-dropped': async context => {
    await openTask(context, 'Repair the old printer');
  },
  'task-detail-other-author': async context => {
    await openTask(context, 'Take out the recycling');
  },
  'task-detail-title-too-long': async context => {
    await (await openTask(context)).fill(`${LONG_TITLE} and more`);
    await context.page.getByRole('alert').waitFor();
  },
  'task-detail-missing': async ({ page, robin, t }) => {
    await openApp(page, robin, `/tasks/${randomUUID()}`);
    await page.getByText(t('review.detail.missingTitle')).waitFor();
  },
};
