import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask } from '../../../test/factories';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import {
  listRowTitles,
  pressCheckbox,
  renderToday,
  TITLES,
} from '../../../test/screens/renderToday';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import { toLocalDate } from '../../domain/calendarDate';

describe('carried-over tasks', () => {
  it('are marked at midnight', async () => {
    const { services } = await renderToday();

    await actAndFlush(() =>
      services.clock.advanceTo(toLocalDate('2027-01-14', '00:01')),
    );

    expect(screen.getAllByText('Carried over')).toHaveLength(3);
  });

  it('are rescheduled together', async () => {
    await renderToday(
      { scheduledDate: '2027-01-11' },
      { scheduledDate: '2027-01-12' },
    );
    await pressButton('Reschedule all');

    await pressButton(/^Tomorrow/);

    expect(listRowTitles()).toEqual(['Post letter']);
    expect(screen.getByText('2 tasks moved to Tomorrow')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it('counts the open and done tasks', async () => {
    await renderToday();

    await pressCheckbox('Call plumber');
    await advanceTimers();

    expect(screen.getByText('2 to go')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '1 of 3 done' })).toBeOnTheScreen();
  });

  it('shows the following reminder once one has passed', async () => {
    const { services } = await renderToday(
      { reminderAt: toLocalDate(TEST_TODAY, '09:01').toISOString() },
      { reminderAt: toLocalDate(TEST_TODAY, '10:30').toISOString() },
    );

    await actAndFlush(() => services.clock.advanceBy(60_000));

    expect(screen.getByText(/^Next reminder at 10:30/)).toBeOnTheScreen();
  });
});

it('adds a captured task at the end', async () => {
  await renderToday();
  await fireEvent.changeText(screen.getByLabelText('New task'), 'Water plants');

  await fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await advanceTimers();

  expect(listRowTitles()).toEqual([...TITLES, 'Water plants']);
});

describe('without open tasks', () => {
  it('leads to the review', async () => {
    await renderApp({ tasks: [buildTask()], path: 'today' });
    expect(
      screen.getByText('Nothing planned — review your inbox'),
    ).toBeOnTheScreen();

    await pressButton('Review 1 task');

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  });

  it('says that everything is done', async () => {
    await renderToday();

    for (const title of TITLES) {
      await pressCheckbox(title);
    }
    await advanceTimers();

    expect(screen.getByText('That’s everything for today')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first pull', async () => {
    const services = createFakeServices();
    services.network.beforeRequest = () => new Promise(() => {});

    await renderApp({ services, path: 'today' });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });
});
