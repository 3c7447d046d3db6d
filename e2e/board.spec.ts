import type { Page } from '@playwright/test';
import { addDays, toCalendarDate } from '../src/domain/calendarDate';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { startCardDrag } from './support/startCardDrag';
import { swipeElement } from './support/startDrag';

const TITLE = 'Buy paint';

const getToday = () => toCalendarDate(Date.now());
const getColumn = (page: Page, name: string) =>
  page.getByRole('region', { name });
const getCard = (page: Page, columnName: string) =>
  getColumn(page, columnName).getByRole('button', { name: TITLE });
/** The column tabs precede the tab bar, which also has a Today tab. */
const getColumnTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).first();

test.beforeEach(async ({ page, account }) => {
  await account.createTask({
    title: TITLE,
    status: 'scheduled',
    scheduledDate: addDays(getToday(), 1),
  });
  await openApp(page, account, '/board');
});

test.describe('on a phone', () => {
  test.beforeEach(async ({ page }) => {
    await getColumnTab(page, 'Tomorrow').tap();
    await expect(getCard(page, 'Tomorrow')).toBeInViewport({ ratio: 1 });
  });

  test('acceptance check 6: a task dragged from Tomorrow to Today is scheduled for today', async ({
    page,
    account,
  }) => {
    const drag = await startCardDrag(getCard(page, 'Tomorrow'));

    await drag.moveToPoint({ x: 20 });
    await expect(getColumn(page, 'Today')).toBeInViewport({ ratio: 1 });
    await drag.moveOver(getColumn(page, 'Today'));
    await drag.release();

    await expect(getCard(page, 'Today')).toBeVisible();
    await expect
      .poll(() => account.findTask(TITLE))
      .toMatchObject({ scheduledDate: getToday() });
    await page.getByRole('tab', { name: 'Today' }).last().tap();
    await expect(page.getByRole('checkbox')).toHaveAccessibleName(TITLE);
  });

  test('a drop on a column’s tab moves the card there', async ({ page }) => {
    const drag = await startCardDrag(getCard(page, 'Tomorrow'));

    await drag.moveOver(getColumnTab(page, 'Someday'));
    await drag.release();

    await expect(getCard(page, 'Someday')).toBeAttached();
  });

  test('a card held at the edge scrolls the board to its last column', async ({
    page,
  }) => {
    const drag = await startCardDrag(getCard(page, 'Tomorrow'));

    await drag.moveToPoint({ x: PHONE_VIEWPORT.width - 5 });
    await expect(getColumn(page, 'Someday')).toBeInViewport({ ratio: 1 });
    await drag.release();

    await expect(getCard(page, 'Someday')).toBeVisible();
  });

  test('a drop outside the columns changes nothing', async ({ page }) => {
    const drag = await startCardDrag(getCard(page, 'Tomorrow'));

    await drag.moveToPoint({ x: 60, y: 20 });
    await drag.release();

    await expect(page.getByTestId('dragPreview')).toBeHidden();
    await expect(getCard(page, 'Tomorrow')).toBeVisible();
  });

  test('a move on another device ends the drag', async ({ page, account }) => {
    const task = await account.findTask(TITLE);
    await startCardDrag(getCard(page, 'Tomorrow'));

    await account.pushMutation(
      'task.update',
      { scheduledDate: null },
      task!.id,
    );

    await expect(page.getByTestId('dragPreview')).toBeHidden();
  });

  test('a swipe shows the next column', async ({ page }) => {
    await swipeElement(getColumn(page, 'Tomorrow'), 'touch', -190);

    await expect(getColumnTab(page, 'Next week')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });

  test('a tap on a card opens Task detail', async ({ page }) => {
    await getCard(page, 'Tomorrow').tap();

    await expect(page).toHaveURL(/\/tasks\//);
  });
});

test.describe('on a wide screen', () => {
  test.use({ viewport: WIDE_VIEWPORT });

  test('a mouse drags a card without a long press', async ({ page }) => {
    await swipeElement(getCard(page, 'Tomorrow'), 'mouse', 250);

    await expect(getCard(page, 'Next week')).toBeVisible();
  });
});
