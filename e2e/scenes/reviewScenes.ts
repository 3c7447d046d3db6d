import { openApp } from '../support/openApp';
import { startDrag } from '../support/startDrag';
import { TestAccount } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

/** Opens the review of the demo Inbox and presses one shortcut for each card that it skips. */
async function openReview({ page, robin, t }: SceneContext, shortcuts = '') {
  await openApp(page, robin, '/review');
  await page.getByRole('button', { name: t('review.card.edit') }).waitFor();
  await page.keyboard.type(shortcuts);
}

export const reviewScenes: Scenes = {
  'review-card': context => openReview(context, 'ttt'),
  'review-swiping': async context => {
    await openReview(context);
    const title = context.page.getByRole('heading', { level: 2 });
    await (await startDrag(title, 'touch')).moveBy(120, 0);
  },
  'review-later': async context => {
    await openReview(context, 'tttl');
    await context.page.getByRole('dialog').waitFor();
  },
  'review-hand-off': async context => {
    await openReview(context, 'tth');
    await context.page.getByRole('dialog').waitFor();
  },
  'review-done': async context => {
    await openReview(context, 'tdttt');
    await context.page.getByText(context.t('review.summary.title')).waitFor();
  },
  'review-long-title': async ({ page }) => {
    const account = await TestAccount.create();
    const projectId = await account.pushMutation('project.create', {
      name: LONG_TITLE.slice(0, 60),
    });
    const reminderAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
    await account.createTask({
      title: LONG_TITLE,
      notes: LONG_TITLE,
      projectId,
      reminderAt,
    });
    await openApp(page, account, '/review');
    await page.getByRole('heading', { name: LONG_TITLE }).waitFor();
  },
  'review-empty': async ({ page, t }) => {
    await openApp(page, await TestAccount.create(), '/review');
    await page.getByText(t('review.summary.emptyTitle')).waitFor();
  },
  'review-loading': async ({ page, robin }) => {
    await page.route('**/sync', () => {});
    await openApp(page, robin, '/review');
    await page.getByRole('progressbar').waitFor();
  },
};
