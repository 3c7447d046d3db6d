import { WIDE_VIEWPORT } from './support/environment';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test.use({ viewport: WIDE_VIEWPORT, hasTouch: false });

test('a new project is typed and saved without touching the field', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/projects');
  await page.getByRole('button', { name: 'New project' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Project name' }),
  ).toBeFocused();

  await page.keyboard.type('Garden\n');

  await expect
    .poll(async () => (await account.pullFirstPage()).projects)
    .toMatchObject([{ name: 'Garden' }]);
});

test('the / key opens Search with the field focused', async ({
  page,
  account,
}) => {
  await openApp(page, account, '/today');
  await page.getByRole('heading', { level: 1, name: 'Today' }).waitFor();

  await page.keyboard.press('/');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a task opened beside a project is still open after a reload', async ({
  page,
  account,
}) => {
  const projectId = await account.pushMutation('project.create', {
    name: 'Garden',
  });
  const taskId = await account.createTask({ title: 'Order bulbs', projectId });
  await openApp(page, account, `/projects/${projectId}`);
  await page.getByRole('button', { name: 'Order bulbs' }).click();
  await expect(page).toHaveURL(`/projects/${projectId}?taskId=${taskId}`);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Order bulbs',
  );
});
