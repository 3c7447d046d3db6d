import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import {
  actAndFlush,
  advanceTimers,
  renderComponent,
} from '../../../test/renderApp';
import { selectSyncProblems } from '../../redux/selectors';
import {
  GENERAL_STORAGE_FAILURE,
  rejectionsAdded,
  storageFailuresAdded,
} from '../../redux/slices/syncSlice';
import { createTask } from '../../redux/thunks';
import { SyncProblemSheet } from './SyncProblemSheet';

const rejections = [
  { id: 'first', errorCode: 'notFound', text: 'Two litres, matte' },
  { id: 'second', errorCode: 'duplicateName', text: 'Home' },
];

async function renderRejections() {
  const app = await renderComponent(<SyncProblemSheet />);
  await actAndFlush(() => app.dispatch(rejectionsAdded(rejections)));
  await advanceTimers();
  return app;
}

it('shows the cause and the text of a rejected edit', async () => {
  await renderRejections();

  expect(
    screen.getByText('This was deleted or is no longer shared with you'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Two litres, matte')).toBeOnTheScreen();
});

it('shows the text of a capture that could not be stored', async () => {
  const { dispatch, services } = await renderComponent(<SyncProblemSheet />);
  services.storage.failsWrites = true;

  await actAndFlush(() => dispatch(createTask({ title: 'Buy paint' })));

  expect(screen.getByText('Buy paint')).toBeOnTheScreen();
});

it('copies the text of every problem', async () => {
  const { services } = await renderRejections();

  await pressButton('Copy text');

  expect(services.copiedTexts).toEqual(['Two litres, matte\n\nHome']);
});

it('offers only Dismiss for a problem without text', async () => {
  const { dispatch } = await renderComponent(<SyncProblemSheet />);

  await actAndFlush(() =>
    dispatch(storageFailuresAdded([GENERAL_STORAGE_FAILURE])),
  );

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy text' })).toBeNull();
});

it('removes the problems on Dismiss', async () => {
  const { getState } = await renderRejections();

  await pressButton('Dismiss');

  expect(selectSyncProblems(getState())).toEqual([]);
});

it('hides but keeps the problems on Close', async () => {
  const { getState } = await renderRejections();

  await pressButton('Close');

  expect(screen.queryByText('Two litres, matte')).toBeNull();
  expect(selectSyncProblems(getState())).toEqual(rejections);
});

it('confirms a copy in its button', async () => {
  await renderRejections();

  await pressButton(/^Copy/);

  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
});
