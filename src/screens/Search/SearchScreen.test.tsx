import { screen } from '@testing-library/react-native';
import { buildTask } from '../../../test/factories';
import { fillField } from '../../../test/formActions';
import { listTaskTitles } from '../../../test/listTaskTitles';
import { actAndFlush, renderApp } from '../../../test/renderApp';

it('finds a task while offline', async () => {
  const { services } = await renderApp({
    path: 'search',
    tasks: [buildTask({ title: 'Café order' }), buildTask()],
  });
  await actAndFlush(() => services.network.setConnected(false));

  await fillField('Search tasks', 'cafe');

  expect(listTaskTitles()).toEqual(['Café order']);
});

it('says so when nothing matches', async () => {
  await renderApp({ path: 'search', tasks: [buildTask()] });

  await fillField('Search tasks', 'zebra');

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
});
