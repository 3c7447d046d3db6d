import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import type {
  Assistant,
  ConnectAssistantRequest,
} from '../../services/generated';

const CREDENTIALS = {
  id: 'assistant-1',
  token: 'secret-token',
  url: 'https://api.sunup.example/mcp',
};

const buildAssistant = (overrides: Partial<Assistant> = {}): Assistant => ({
  id: CREDENTIALS.id,
  label: 'Laptop',
  scopes: ['add', 'find', 'schedule'],
  createdAt: '2027-01-04T08:00:00.000Z',
  lastUsedAt: null,
  ...overrides,
});

/** The server's routes read and change `assistants`. */
function renderSettings(assistants: Assistant[] = []) {
  const services = createFakeServices();
  const { server } = services;
  server.addRoute('GET', '/assistants', () => ({
    status: 200,
    body: { assistants },
  }));
  server.addRoute<ConnectAssistantRequest>(
    'POST',
    '/assistants',
    ({ body }) => {
      assistants.push(buildAssistant(body));
      return { status: 200, body: CREDENTIALS };
    },
  );
  server.addRoute('DELETE', `/assistants/${CREDENTIALS.id}`, () => {
    assistants.pop();
    return { status: 204 };
  });
  return renderApp({ services, path: 'settings' });
}

async function openConsentStep(assistants?: Assistant[]) {
  const app = await renderSettings(assistants);
  await pressButton('Connect an assistant');
  await fillField('Name of this connection', 'Laptop');
  return app;
}

it('grants only the selected scopes', async () => {
  const assistants: Assistant[] = [];
  await openConsentStep(assistants);
  await fireEvent.press(screen.getByRole('checkbox', { name: /^Find tasks/ }));

  await pressButton('Allow and connect');

  expect(assistants).toEqual([buildAssistant({ scopes: ['add', 'schedule'] })]);
});

it('cannot connect without a scope', async () => {
  await openConsentStep();

  for (const checkbox of screen.getAllByRole('checkbox')) {
    await fireEvent.press(checkbox);
  }

  expect(
    screen.getByRole('button', { name: 'Allow and connect' }),
  ).toBeDisabled();
});

it('names the limit for a label of 61 characters', async () => {
  await openConsentStep();

  await fillField('Name of this connection', 'a'.repeat(61));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 60 characters or fewer',
  );
});

it('keeps the label when connecting fails offline', async () => {
  const { services } = await openConsentStep();
  await actAndFlush(() => services.network.setConnected(false));

  await pressButton('Allow and connect');

  expect(screen.getByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByLabelText('Name of this connection')).toHaveDisplayValue(
    'Laptop',
  );
});

it.each([
  ['Copy the token', CREDENTIALS.token],
  ['Copy the server URL', CREDENTIALS.url],
])('"%s" copies %s', async (buttonName, expectedText) => {
  const { services } = await openConsentStep();
  await pressButton('Allow and connect');

  await pressButton(buttonName);

  expect(services.copiedTexts).toEqual([expectedText]);
});

it('lists the new assistant on return to Settings', async () => {
  await openConsentStep();
  await pressButton('Allow and connect');
  await pressButton('Copy the token');

  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: 'Revoke Laptop' }),
  ).toBeOnTheScreen();
});

it('asks before discarding a token that was not copied', async () => {
  await openConsentStep();
  await pressButton('Allow and connect');
  await pressButton('Back');
  expect(screen.getByText(CREDENTIALS.token)).toBeOnTheScreen();

  await pressButton('Leave anyway');

  expect(screen.queryByText(CREDENTIALS.token)).toBeNull();
});

it('shows when an assistant was last used', async () => {
  const lastUsedAt = new Date(2027, 0, 12, 16, 5).toISOString();

  await renderSettings([buildAssistant({ lastUsedAt })]);

  expect(screen.getByText('Last used: Yesterday 4:05 PM')).toBeOnTheScreen();
});

it('removes a revoked assistant from the list', async () => {
  await renderSettings([buildAssistant()]);
  await pressButton('Revoke Laptop');

  await pressButton('Revoke access');

  expect(screen.queryByText(/Laptop/)).toBeNull();
});
