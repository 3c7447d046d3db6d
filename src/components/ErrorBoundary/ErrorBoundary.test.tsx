import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderApp';
import { Text } from '../Text/Text';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Invalid task');

async function renderFailingChild() {
  const logError = jest.fn();
  const getText = jest.fn((): string => {
    throw renderError;
  });
  const Child = () => <Text>{getText()}</Text>;
  await renderComponent(
    <ErrorBoundary logError={logError}>
      <Child />
    </ErrorBoundary>,
  );
  return { logError, getText };
}

// React prints every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('replaces a child that throws with an explanation', async () => {
  await renderFailingChild();

  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
});

it('logs the error', async () => {
  const { logError } = await renderFailingChild();

  expect(logError.mock.calls).toEqual([['Rendering failed', renderError]]);
});

it('renders the child again on "Try again"', async () => {
  const { getText } = await renderFailingChild();
  getText.mockReturnValue('Buy paint');

  await pressButton('Try again');

  expect(screen.getByText('Buy paint')).toBeOnTheScreen();
});

it('offers another attempt when the child throws again', async () => {
  await renderFailingChild();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
