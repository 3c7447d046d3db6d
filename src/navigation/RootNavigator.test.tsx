import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../test/factories';
import { actAndFlush, renderApp } from '../../test/renderApp';
import { signInWithSeed } from '../../test/startCoreRuntime';
import { signOut } from '../redux/thunks';

const getSelectedTab = () => screen.getByRole('tab', { selected: true });

it('starts on the Inbox', async () => {
  await renderApp();

  expect(getSelectedTab()).toHaveAccessibleName('Inbox');
});

it('shows the inbox count on the Inbox tab while another tab is selected', async () => {
  await renderApp({ tasks: [buildTask(), buildTask()] });

  await fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(screen.getByRole('tab', { name: 'Inbox 2' })).toBeOnTheScreen();
});

it('closes pushed screens when a link names a tab', async () => {
  const { services } = await renderApp({ path: 'done' });

  await actAndFlush(() => services.openUrl('sunup://today'));

  expect(getSelectedTab()).toHaveAccessibleName('Today');
  expect(
    screen.queryByRole('button', { name: 'Back', includeHiddenElements: true }),
  ).toBeNull();
});

it('ignores a link that names no screen', async () => {
  const { services } = await renderApp({ path: 'today' });

  await actAndFlush(() => services.openUrl('sunup://unknown/path'));

  expect(getSelectedTab()).toHaveAccessibleName('Today');
});

it('opens a link received while signed out after sign-in', async () => {
  const { runtime, server } = await renderApp({ signIn: false, path: 'today' });

  await actAndFlush(() => signInWithSeed(runtime, server));

  expect(getSelectedTab()).toHaveAccessibleName('Today');
});

it('resets the location at sign-out', async () => {
  const { dispatch, services } = await renderApp();

  await actAndFlush(() => dispatch(signOut()));

  expect(services.resetLocation).toHaveBeenCalledTimes(1);
});

it('selects a tab with its number key', async () => {
  const { services } = await renderApp();

  await actAndFlush(() => services.pressKey('2'));

  expect(getSelectedTab()).toHaveAccessibleName('Today');
});
