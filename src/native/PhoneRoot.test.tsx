import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { actAndFlush, renderApp } from '../../test/renderApp';
import { PhoneRoot } from './PhoneRoot';

it('opens the launch link of a root view that replaces an earlier one', async () => {
  const { runtime } = await renderApp();
  await screen.unmount();
  jest.mocked(Linking.getInitialURL).mockResolvedValue('sunup://today');

  await render(<PhoneRoot runtime={runtime} />);
  await actAndFlush();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Today',
  );
});
