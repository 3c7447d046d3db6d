import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/InMemoryServer';
import {
  buildOtherUser,
  buildSharedProject,
  buildUser,
} from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { signInWithSeed } from '../../../test/startCoreRuntime';
import { selectProjects } from '../../redux/selectors';
import { createTask } from '../../redux/thunks';
import type { InvitePreview } from '../../services/generated';

const INVITE: InvitePreview = {
  state: 'pending',
  email: 'maya@example.com',
  inviterName: 'Robin',
  projectName: 'Home',
  projectId: null,
};

function renderInvite(
  overrides: Partial<InvitePreview> = {},
  services = createFakeServices(),
) {
  const invite = { ...INVITE, ...overrides };
  services.server.addRoute('POST', '/invites/preview', ({ user }) => ({
    status: 200,
    body:
      user.email === invite.email
        ? invite
        : { ...invite, state: 'wrongAccount' },
  }));
  return renderApp({ services, path: 'invite/token-1' });
}

it('says before joining that assistants can read the project', async () => {
  await renderInvite();

  expect(
    screen.getByText(
      'Members’ connected assistants can read this project’s tasks.',
    ),
  ).toBeOnTheScreen();
});

it('closes the invite and has the project after joining', async () => {
  const project = buildSharedProject(buildOtherUser(), [buildUser()]);
  const { server, getState } = await renderInvite();
  server.addRoute('POST', '/invites/accept', () => {
    server.seedEntities({ projects: [project] });
    return { status: 200, body: { projectId: project.id } };
  });

  await pressButton('Join project');

  expect(selectProjects(getState())).toEqual([project]);
  expect(screen.queryByText('Join Home')).toBeNull();
});

it('reports an invite that was revoked while it was open', async () => {
  const { server } = await renderInvite();
  server.addRoute('POST', '/invites/accept', () =>
    buildErrorResponse(409, 'inviteRevoked'),
  );

  await pressButton('Join project');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This invite was revoked',
  );
});

it.each([
  ['expired', 'This invite has expired'],
  ['revoked', 'This invite was revoked'],
  ['used', 'This invite was already used'],
  ['joined', 'You’ve already joined'],
] as const)(
  'explains the state %s and offers no way to join',
  async (state, expectedTitle) => {
    await renderInvite({ state });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join project' })).toBeNull();
  },
);

it('explains a link that matches no invite', async () => {
  await renderApp({ path: 'invite/unknown' });

  expect(screen.getByText('Invite not found')).toBeOnTheScreen();
});

it('loads the invite when the connection returns', async () => {
  const services = createFakeServices();
  services.network.setConnected(false);
  await renderInvite({}, services);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await actAndFlush(() => services.network.setConnected(true));

  expect(screen.getByText('Join Home')).toBeOnTheScreen();
});

it('keeps a loaded invite when the connection drops', async () => {
  const { services } = await renderInvite();

  await actAndFlush(() => services.network.setConnected(false));

  expect(screen.getByText('Join Home')).toBeOnTheScreen();
});

it('shows another account which address to use', async () => {
  await renderInvite({ email: 'sam@example.com' });

  expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
});

it('reopens the invite after switching to the invited account', async () => {
  const { runtime, server } = await renderInvite({ email: 'sam@example.com' });
  await pressButton('Switch account');

  await actAndFlush(() =>
    signInWithSeed(runtime, server, { user: buildOtherUser() }),
  );

  expect(await screen.findByText('Join Home')).toBeOnTheScreen();
});

it('keeps the invite link as the location while switching account', async () => {
  const { services } = await renderInvite({ email: 'sam@example.com' });

  await pressButton('Switch account');

  expect(services.resetLocation).toHaveBeenCalledWith('invite/token-1');
});

it('asks before switching account discards an unsent edit', async () => {
  const { services, dispatch } = await renderInvite({
    email: 'sam@example.com',
  });
  await actAndFlush(() => {
    services.network.setConnected(false);
    dispatch(createTask({ title: 'Buy paint' }));
  });

  await pressButton('Switch account');

  expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
});
