import type { Page } from '@playwright/test';
import { toCalendarDate } from '../src/domain/calendarDate';
import { clickButton } from './support/clickButton';
import { WIDE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { startDrag, swipeElement, type PointerType } from './support/startDrag';
import type { TestAccount } from './support/TestAccount';
import { waitForStoredDraft } from './support/waitForStoredDraft';

const TITLES = ['Call plumber', 'Buy paint', 'Post letter'];
const MANY_TITLES = Array.from(
  { length: 24 },
  (_, index) => `Task ${index + 10}`,
);

const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: title });

async function openToday(page: Page, account: TestAccount, titles: string[]) {
  const scheduledDate = toCalendarDate(Date.now());
  for (const [sortIndex, title] of titles.entries()) {
    // A note adds a line, so the rows alternate between two heights.
    const notes = sortIndex % 2 === 1 ? 'Details' : null;
    await account.createTask({
      title,
      notes,
      status: 'scheduled',
      scheduledDate,
      sortIndex,
    });
  }
  await openApp(page, account, '/today');
}

/** A finger waits until the row has grown, which shows that it is lifted. A mouse need not wait. */
async function liftRow(page: Page, title: string, pointerType: PointerType) {
  const row = getRow(page, title);
  const getWidth = async () => (await row.boundingBox())!.width;
  const restingWidth = await getWidth();
  const drag = await startDrag(row, pointerType);
  if (pointerType === 'touch') {
    await expect.poll(getWidth).toBeGreaterThan(restingWidth);
  }
  return drag;
}

async function listStoredTitles(account: TestAccount) {
  const { tasks } = await account.pullFirstPage();
  return tasks
    .sort((left, right) => left.sortIndex - right.sortIndex)
    .map(task => task.title);
}

for (const pointerType of ['touch', 'mouse'] as const) {
  test(`a ${pointerType} drag reorders a row without opening it`, async ({
    page,
    account,
  }) => {
    await openToday(page, account, TITLES);

    const drag = await liftRow(page, 'Call plumber', pointerType);
    await drag.moveBy(0, 80);
    await drag.release();

    await expect
      .poll(() => listStoredTitles(account))
      .toEqual(['Buy paint', 'Call plumber', 'Post letter']);
    await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName(
      'Call plumber',
    );
    await expect(page).toHaveURL('/today');
  });

  test(`a ${pointerType} swipe reveals Reschedule without opening the row`, async ({
    page,
    account,
  }) => {
    await openToday(page, account, TITLES);

    await swipeElement(getRow(page, 'Buy paint'), pointerType, -190);
    await page.getByRole('button', { name: 'Reschedule' }).click();
    await page.getByRole('button', { name: 'Someday' }).click();

    await expect(page.getByRole('checkbox')).toHaveCount(2);
    await expect
      .poll(() => account.findTask('Buy paint'))
      .toMatchObject({ scheduledDate: null });
  });
}

test('a second drag starts from the order that the first one left', async ({
  page,
  account,
}) => {
  await openToday(page, account, TITLES);
  const firstDrag = await liftRow(page, 'Post letter', 'touch');
  await firstDrag.moveBy(0, -140);
  await firstDrag.release();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(
    'Post letter',
  );

  const secondDrag = await liftRow(page, 'Buy paint', 'touch');
  await secondDrag.moveBy(0, -60);
  await secondDrag.release();

  await expect
    .poll(() => listStoredTitles(account))
    .toEqual(['Post letter', 'Buy paint', 'Call plumber']);
});

test('holding a dragged row at the bottom edge scrolls to the end', async ({
  page,
  account,
}) => {
  await openToday(page, account, MANY_TITLES);
  const getLastRowTop = async () =>
    (await getRow(page, 'Task 33').boundingBox())!.y;

  const drag = await liftRow(page, 'Task 10', 'touch');
  await drag.moveBy(0, 520);
  await expect.poll(getLastRowTop).toBeLessThan(600);
  await drag.release();

  await expect
    .poll(() => listStoredTitles(account))
    .toEqual([...MANY_TITLES.slice(1), 'Task 10']);
});

test('a drop keeps the scroll position', async ({ page, account }) => {
  await openToday(page, account, MANY_TITLES);
  await getRow(page, 'Task 33').scrollIntoViewIfNeeded();

  const drag = await liftRow(page, 'Task 31', 'touch');
  await drag.moveBy(0, -60);
  await drag.release();

  await expect(page.getByRole('checkbox').nth(20)).toHaveAccessibleName(
    'Task 31',
  );
  await expect(getRow(page, 'Task 31')).toBeInViewport();
});

test('a vertical swipe scrolls the list', async ({ page, account }) => {
  await openToday(page, account, MANY_TITLES);

  await swipeElement(getRow(page, 'Task 15'), 'touch', 0, -360);

  await expect(getRow(page, 'Task 10')).not.toBeInViewport();
});

test('a tap on a swiped row closes it without opening the task', async ({
  page,
  account,
}) => {
  await openToday(page, account, TITLES);
  const row = getRow(page, 'Buy paint');
  await swipeElement(row, 'touch', -190);
  await page.getByRole('button', { name: 'Reschedule' }).click({ trial: true });

  await page.touchscreen.tap(60, (await row.boundingBox())!.y + 20);

  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeHidden();
  await expect(page).toHaveURL('/today');
});

test('notes typed in Task detail survive a reload', async ({
  page,
  account,
}) => {
  await openToday(page, account, TITLES);
  await getRow(page, 'Call plumber').tap();
  await page.getByRole('textbox', { name: 'Notes' }).fill('The tap drips');
  await waitForStoredDraft(page);

  await page.reload();

  await expect
    .poll(() => account.findTask('Call plumber'))
    .toMatchObject({ notes: 'The tap drips' });
});

test.describe('on a desktop', () => {
  test.use({ viewport: WIDE_VIEWPORT, hasTouch: false });

  test('a hovered row offers its swipe actions', async ({ page, account }) => {
    await openToday(page, account, TITLES);
    await getRow(page, 'Buy paint').hover();

    await clickButton(page, 'Reschedule');

    await expect(page.getByRole('dialog', { name: 'When?' })).toBeVisible();
  });

  test('a closed sheet returns focus to the row action that opened it', async ({
    page,
    account,
  }) => {
    await openToday(page, account, TITLES);
    await page.getByRole('checkbox', { name: 'Buy paint' }).press('Tab');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await page.getByRole('dialog').waitFor();

    await page.keyboard.press('Escape');

    await expect(
      page.getByRole('button', { name: 'Reschedule' }),
    ).toBeFocused();
  });
});
