import { addDays, toCalendarDate } from '../../src/domain/calendarDate';
import { openApp } from '../support/openApp';
import { swipeElement } from '../support/startDrag';
import { TestAccount } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

async function openToday({ page, robin }: SceneContext) {
  await openApp(page, robin, '/today');
  const row = page.getByRole('button', { name: 'Call plumber' });
  await row.waitFor();
  return row;
}

export const todayScenes: Scenes = {
  today: async context => {
    await openToday(context);
  },
  'today-swiped': async context => {
    await swipeElement(await openToday(context), 'touch', -190);
    await context.page
      .getByRole('button', { name: context.t('review.today.reschedule') })
      .waitFor();
  },
  'today-carried-over-offline': async context => {
    const { page, robin, t } = context;
    const scheduledDate = addDays(toCalendarDate(Date.now()), -3);
    await robin.createTask({
      title: LONG_TITLE,
      status: 'scheduled',
      scheduledDate,
      sortIndex: -1,
    });
    await openToday(context);
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
  },
  'today-all-done': async ({ page, sam, t }) => {
    await openApp(page, sam, '/today');
    await page.getByRole('checkbox').click();
    await page.getByText(t('review.today.allDoneTitle')).waitFor();
  },
  'today-empty': async ({ page, t }) => {
    const account = await TestAccount.create();
    await account.createTask({ title: 'Call plumber' });
    await openApp(page, account, '/today');
    await page.getByText(t('review.today.emptyTitle')).waitFor();
  },
  'today-loading': async ({ page, robin }) => {
    await page.route('**/sync', () => {});
    await openApp(page, robin, '/today');
    await page.getByRole('progressbar').waitFor();
  },
  'today-not-loaded': async ({ page, robin, t }) => {
    await page.route('**/sync', route => route.abort());
    await openApp(page, robin, '/today');
    await page.getByText(t('review.firstPull.offlineTitle')).waitFor();
  },
};
