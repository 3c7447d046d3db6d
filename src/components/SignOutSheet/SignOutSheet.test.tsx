import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderComponent } from '../../../test/renderApp';
import { selectSessionStatus } from '../../redux/selectors';
import { rejectionsAdded } from '../../redux/slices/syncSlice';
import { createTask, updateUser } from '../../redux/thunks';
import { SignOutSheet } from './SignOutSheet';

const UNSAVED_TEXT_WARNING = /^Some text you typed/;

const renderSheet = () =>
  renderComponent(<SignOutSheet isVisible onClose={jest.fn()} />);

async function renderWithUnsentEdits() {
  const app = await renderSheet();
  await actAndFlush(() => {
    app.services.network.setConnected(false);
    app.dispatch(createTask({ title: 'Buy paint' }));
    app.dispatch(createTask({ title: 'Call plumber' }));
  });
  return app;
}

it('gives no warning when nothing would be lost', async () => {
  await renderSheet();

  expect(
    screen.getByText(/^Your tasks stay in your account/),
  ).toBeOnTheScreen();
});

it('gives no warning for an unsent change of timezone', async () => {
  const { services, dispatch } = await renderSheet();

  await actAndFlush(() => {
    services.network.setConnected(false);
    dispatch(updateUser({ timezone: 'Asia/Tokyo' }));
  });

  expect(
    screen.getByText(/^Your tasks stay in your account/),
  ).toBeOnTheScreen();
});

it('warns with the count of unsent edits', async () => {
  await renderWithUnsentEdits();

  expect(screen.getByText(/^2 changes haven’t synced yet/)).toBeOnTheScreen();
});

it('warns about a draft', async () => {
  const { runtime } = await renderSheet();

  await actAndFlush(() => runtime.drafts.setText('inbox', 'Buy pai'));

  expect(screen.getByText(UNSAVED_TEXT_WARNING)).toBeOnTheScreen();
});

it('warns about the text of a rejected edit', async () => {
  const { dispatch } = await renderSheet();

  await actAndFlush(() =>
    dispatch(
      rejectionsAdded([
        { id: 'first', errorCode: 'notFound', text: 'Buy paint' },
      ]),
    ),
  );

  expect(screen.getByText(UNSAVED_TEXT_WARNING)).toBeOnTheScreen();
});

it('ends the session when the user discards unsent edits', async () => {
  const { getState } = await renderWithUnsentEdits();

  await pressButton('Discard and sign out');

  expect(selectSessionStatus(getState())).toBe('signedOut');
});
