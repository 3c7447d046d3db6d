import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../dev/InMemoryServer';
import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildUser,
} from '../../../test/factories';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { loseMessage } from '../../../test/services/FakeNetwork';
import { selectProjects } from '../../redux/selectors';
import { createTask } from '../../redux/thunks';
import type { Invite, InviteRequest, Project } from '../../services/generated';

const MAYA = buildUser();
const SAM = buildOtherUser();
const INVITE: Invite = {
  id: 'invite-1',
  email: SAM.email,
  expiresAt: new Date(2027, 0, 20, 9).toISOString(),
};

/** The server's routes read and change `invites`. */
function renderShareScreen(project: Project, invites: Invite[] = []) {
  const services = createFakeServices();
  const { server } = services;
  const projectPath = `/projects/${project.id}`;
  server.addRoute('GET', `${projectPath}/invites`, () => ({
    status: 200,
    body: { invites },
  }));
  server.addRoute<InviteRequest>(
    'POST',
    `${projectPath}/invites`,
    ({ body }) => {
      invites.push({ ...INVITE, ...body });
      return { status: 200, body: invites.at(-1) };
    },
  );
  server.addRoute('DELETE', `${projectPath}/invites/${INVITE.id}`, () => {
    invites.pop();
    return { status: 204 };
  });
  server.addRoute('DELETE', `${projectPath}/members/:userId`, ({ params }) => {
    const members = project.members.filter(
      ({ userId }) => userId !== params.userId,
    );
    server.seedEntities({ projects: [{ ...project, members }] });
    return { status: 204 };
  });
  return renderApp({
    services,
    users: [SAM],
    projects: [project],
    path: `projects/${project.id}/share`,
  });
}

describe('the owner', () => {
  async function sendInvite(email: string) {
    await fillField('Email address', email);
    await pressButton('Invite');
  }

  it('sees a sent invite with its expiry', async () => {
    await renderShareScreen(buildProject());

    await sendInvite(' Alex@Example.com');

    expect(screen.getByText('alex@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Expires in 7 days')).toBeOnTheScreen();
  });

  it('gets an empty field after sending an invite', async () => {
    await renderShareScreen(buildProject());

    await sendInvite(SAM.email);

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
  });

  it('keeps the address while offline', async () => {
    const { services } = await renderShareScreen(buildProject());
    await actAndFlush(() => services.network.setConnected(false));

    await sendInvite(SAM.email);

    expect(screen.getByRole('alert')).toHaveTextContent('No connection');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
      SAM.email,
    );
  });

  it('is told why the server refused an invite', async () => {
    const { server } = await renderShareScreen(buildSharedProject(MAYA, [SAM]));
    server.addRoute('POST', '/projects/:projectId/invites', () =>
      buildErrorResponse(409, 'alreadyMember'),
    );

    await sendInvite(SAM.email);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This person is already a member',
    );
  });

  it('revokes an invite after confirmation', async () => {
    await renderShareScreen(buildProject(), [INVITE]);
    await pressButton('Revoke sam@example.com');

    await pressButton('Revoke invite');

    expect(screen.queryByText(/sam@example.com/)).toBeNull();
  });

  it('sees an invite become a member when it is accepted', async () => {
    const project = buildProject();
    const invites = [INVITE];
    const { server } = await renderShareScreen(project, invites);

    invites.pop();
    await actAndFlush(() =>
      server.seedEntities({
        projects: [buildSharedProject(MAYA, [SAM], { id: project.id })],
      }),
    );

    expect(
      screen.getByRole('button', { name: /^(Remove|Revoke)/ }),
    ).toHaveAccessibleName('Remove Sam');
  });

  it('removes a member after confirmation', async () => {
    await renderShareScreen(buildSharedProject(MAYA, [SAM]));
    await pressButton('Remove Sam');

    await pressButton('Remove member');

    expect(screen.queryByText(/Sam/)).toBeNull();
  });
});

describe('a member', () => {
  it('can neither invite nor remove', async () => {
    await renderShareScreen(buildSharedProject(SAM, [MAYA]));

    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Invite|Remove)/ }),
    ).toBeNull();
  });

  it('returns to Projects without the project after leaving', async () => {
    const { getState } = await renderShareScreen(
      buildSharedProject(SAM, [MAYA]),
    );
    await pressButton('Leave project');

    await pressButton('Leave');

    expect(selectProjects(getState())).toEqual([]);
    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
      'Projects',
    );
  });

  it('sends queued edits before leaving', async () => {
    const project = buildSharedProject(SAM, [MAYA]);
    const { services, server, dispatch } = await renderShareScreen(project);
    services.network.beforeRequest = loseMessage;
    await actAndFlush(() =>
      dispatch(createTask({ title: 'Buy paint', projectId: project.id })),
    );
    services.network.beforeRequest = null;
    await pressButton('Leave project');

    await pressButton('Leave');

    expect([...server.database.tasks.values()]).toMatchObject([
      { projectId: project.id },
    ]);
  });

  it('is told when the owner removes them', async () => {
    const project = buildSharedProject(SAM, [MAYA]);
    const { server } = await renderShareScreen(project);

    await actAndFlush(() =>
      server.seedEntities({
        projects: [buildSharedProject(SAM, [], { id: project.id })],
      }),
    );

    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });
});
