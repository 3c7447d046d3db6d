import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../factories';
import { actAndFlush, renderApp } from '../renderApp';
import { TEST_TODAY } from '../services/FakeClock';
import type { Task } from '../../src/services/generated';

export const TITLES = ['Call plumber', 'Buy paint', 'Post letter'];

/** Opens Today with three tasks. Each of `overrides` applies to the task at the same index. */
export async function renderToday(...overrides: Partial<Task>[]) {
  const tasks = TITLES.map((title, index) =>
    buildTask({
      title,
      scheduledDate: TEST_TODAY,
      sortIndex: index,
      ...overrides[index],
    }),
  );
  const app = await renderApp({ tasks, path: 'today' });
  const getStoredTask = (title: string) =>
    [...app.server.database.tasks.values()].find(task => task.title === title);
  return { ...app, getStoredTask };
}

export const listRowTitles = () =>
  screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

export async function pressCheckbox(name: string) {
  await fireEvent.press(screen.getByRole('checkbox', { name }));
  await actAndFlush();
}
