import { openApp } from '../support/openApp';
import { startCardDrag } from '../support/startCardDrag';
import { TestAccount } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

async function openColumn(
  { page, robin }: Pick<SceneContext, 'page' | 'robin'>,
  name: string,
) {
  await openApp(page, robin, '/board');
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
}

export const boardScenes: Scenes = {
  board: async ({ page, robin }) => {
    await openApp(page, robin, '/board');
    await page.getByRole('button', { name: 'Call plumber' }).waitFor();
  },
  'board-next-week': context =>
    openColumn(context, context.t('common.nextWeek')),
  'board-dragging': async context => {
    const { page, t } = context;
    await openColumn(context, t('common.tomorrow'));
    const drag = await startCardDrag(
      page.getByRole('button', { name: 'Buy paint' }),
    );
    await drag.moveOver(
      page.getByRole('tab', { name: t('common.today') }).first(),
    );
    await page
      .getByTestId('dragPreview')
      .getByText(t('common.today'))
      .waitFor();
  },
  'board-long-title-offline': async context => {
    const { page, robin, t } = context;
    await robin.createTask({
      title: LONG_TITLE,
      status: 'scheduled',
      sortIndex: -1,
    });
    await openColumn(context, t('common.someday'));
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
  },
  'board-empty-column': async ({ page, t }) => {
    const account = await TestAccount.create();
    await account.createTask({ title: 'Learn to bake', status: 'scheduled' });
    await openApp(page, account, '/board');
    await page.getByText(t('board.emptyColumn.today')).waitFor();
  },
  'board-empty': async ({ page, t }) => {
    await openApp(page, await TestAccount.create(), '/board');
    await page.getByText(t('board.emptyTitle')).waitFor();
  },
  'board-loading': async ({ page, robin }) => {
    await page.route('**/sync', () => {});
    await openApp(page, robin, '/board');
    await page.getByRole('progressbar').first().waitFor();
  },
  'board-not-loaded': async ({ page, robin, t }) => {
    await page.route('**/sync', route => route.abort());
    await openApp(page, robin, '/board');
    await page.getByRole('button', { name: t('common.tryAgain') }).waitFor();
  },
};
