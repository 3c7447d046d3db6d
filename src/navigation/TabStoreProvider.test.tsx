import { screen } from '@testing-library/react-native';
import { actAndFlush, renderApp } from '../../test/renderApp';
import { createTask } from '../redux/thunks';
import { COVERED_TAB_DELAY_MS } from './TabStoreProvider';

const queryRow = () =>
  screen.queryByText('Buy paint', { includeHiddenElements: true });

/** Leaves the Inbox for `path`, then adds a task to the Inbox. */
async function captureFromPath(path: string) {
  const app = await renderApp();
  await actAndFlush(() => app.runtime.links.openPath(path));
  await actAndFlush(() => app.dispatch(createTask({ title: 'Buy paint' })));
  return app;
}

it('does not render an edit in a tab that is not selected', async () => {
  const { services } = await captureFromPath('today');

  await actAndFlush(() => services.clock.advanceBy(COVERED_TAB_DELAY_MS));

  expect(queryRow()).toBeNull();
});

it('renders an earlier edit when the tab is selected', async () => {
  const { runtime } = await captureFromPath('today');

  await actAndFlush(() => runtime.links.openPath('inbox'));

  expect(queryRow()).toBeVisible();
});

it('renders an edit in the tab under another screen after the delay', async () => {
  const { services } = await captureFromPath('search');

  await actAndFlush(() => services.clock.advanceBy(COVERED_TAB_DELAY_MS));

  expect(queryRow()).toBeOnTheScreen();
});
