import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { renderReview } from '../../../test/screens/renderReview';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import * as taskCardModule from '../../components/TaskCard/TaskCard';
import { createTask } from '../../redux/thunks';
import * as reviewCardModule from './ReviewCard';

describe('start and end', () => {
  async function finishReview() {
    await pressButton('Today');
    await pressButton('Drop');
  }

  it('counts the choices', async () => {
    await renderReview();

    await finishReview();

    expect(
      screen.getAllByRole('img').map(count => count.props['aria-label']),
    ).toEqual(['Today, 1', 'Later, 0', 'Handed off, 0', 'Dropped, 1']);
  });

  it('leads to Today', async () => {
    await renderReview();
    await finishReview();

    await pressButton('Go to Today');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Call plumber');
  });

  it('leaves a task that arrives during the review for a second pass', async () => {
    const { dispatch } = await renderReview();
    await actAndFlush(() => dispatch(createTask({ title: 'Post letter' })));
    await finishReview();

    await pressButton('Keep reviewing');

    expect(
      screen.getByRole('heading', { name: 'Post letter' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  });

  it('has nothing to review with an empty Inbox', async () => {
    await renderApp({ path: 'review' });

    expect(
      screen.getByRole('heading', { name: 'Nothing to review' }),
    ).toBeOnTheScreen();
  });

  it('starts when the first pull arrives', async () => {
    const services = createFakeServices();
    services.network.setConnected(false);
    await renderReview({}, services);
    expect(
      screen.getByRole('heading', { name: 'Your tasks haven’t loaded yet' }),
    ).toBeOnTheScreen();

    await actAndFlush(() => services.network.setConnected(true));

    expect(
      screen.getByRole('heading', { name: 'Call plumber' }),
    ).toBeOnTheScreen();
  });
});

describe('a choice with 10,000 tasks and no server response', () => {
  /** Half of the tasks are in the Inbox and half on Today. Both lists stay mounted beneath the review. */
  async function renderLargeReview() {
    const tasks = Array.from({ length: 10_000 }, (_, index) =>
      buildTask({
        title: `Task ${index}`,
        scheduledDate: index % 2 === 0 ? TEST_TODAY : null,
      }),
    );
    const { runtime, services } = await renderApp({ tasks, path: 'today' });
    await actAndFlush(() => runtime.links.openPath('review'));
    services.network.beforeRequest = () => new Promise(() => {});
  }

  it('shows the next card', async () => {
    await renderLargeReview();

    await fireEvent.press(screen.getByRole('button', { name: 'Today' }));

    expect(screen.getByRole('heading', { name: 'Task 3' })).toBeOnTheScreen();
  });

  it('renders only the two cards, once each', async () => {
    const rowSpy = jest.spyOn(taskCardModule, 'TaskCard');
    const cardSpy = jest.spyOn(reviewCardModule, 'ReviewCard');
    await renderLargeReview();
    rowSpy.mockClear();
    cardSpy.mockClear();

    await fireEvent.press(screen.getByRole('button', { name: 'Today' }));
    await actAndFlush();

    expect(cardSpy.mock.calls.map(([{ task }]) => task.title)).toEqual([
      'Task 3',
      'Task 1',
    ]);
    expect(rowSpy).not.toHaveBeenCalled();
  });
});
