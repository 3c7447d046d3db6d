import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildOtherUser,
  buildSharedProject,
  buildTask,
  buildUser,
  OTHER_USER_ID,
} from '../../../test/factories';
import { actAndFlush, renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { TEST_TODAY } from '../../../test/services/FakeClock';
import * as boardCardModule from './BoardCard';

const TOMORROW = '2027-01-14';

const buildScheduledTask = (title: string, scheduledDate: string | null) =>
  buildTask({ title, status: 'scheduled', scheduledDate });
const getColumn = (name: string) =>
  within(
    screen.getByRole('heading', { name: new RegExp(`^${name}, `) }).parent!,
  );
const getCard = (title: string) =>
  screen.getByRole('button', { name: new RegExp(`^${title}\\b`) });
const moveCard = (title: string, actionName: string) =>
  fireEvent(getCard(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

async function renderTomorrowTask() {
  const task = buildScheduledTask('Buy paint', TOMORROW);
  return { task, ...(await renderApp({ path: 'board', tasks: [task] })) };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-01-11', 'Today'],
  [TEST_TODAY, 'Today'],
  [TOMORROW, 'Tomorrow'],
  ['2027-01-15', 'Next week'],
  [null, 'Someday'],
])('shows a task dated %s in %s', async (date, columnName) => {
  await renderApp({
    path: 'board',
    tasks: [buildScheduledTask('Buy paint', date)],
  });

  expect(getColumn(columnName).getByText('Buy paint')).toBeOnTheScreen();
});

it('groups later tasks under headings and shows their dates', async () => {
  const tasks = [
    buildScheduledTask('Renew passport', '2027-02-02'),
    buildScheduledTask('Book hotel', '2027-01-19'),
    buildScheduledTask('Buy paint', '2027-01-16'),
  ];

  await renderApp({ path: 'board', tasks });

  const [, ...rows] = getColumn('Next week').getAllByRole(/heading|button/);
  const expectedTexts = [
    'Later this week',
    /Buy paintSat.*16/,
    'Next week',
    /Book hotelTue.*19/,
    'Dated',
    /Renew passportTue.*2/,
  ];
  expectedTexts.forEach((text, index) =>
    expect(rows[index]).toHaveTextContent(text),
  );
});

it('omits a task that another member is responsible for', async () => {
  const project = buildSharedProject(buildUser(), [buildOtherUser()]);
  const task = {
    ...buildScheduledTask('Buy paint', TOMORROW),
    projectId: project.id,
    assigneeId: OTHER_USER_ID,
  };

  await renderApp({
    path: 'board',
    users: [buildOtherUser()],
    projects: [project],
    tasks: [task],
  });

  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
});

it('moves tomorrow’s task to Today at midnight', async () => {
  const { services } = await renderTomorrowTask();

  await actAndFlush(() => services.clock.advanceTo(new Date(2027, 0, 14)));

  expect(getColumn('Today').getByText('Buy paint')).toBeOnTheScreen();
});

it('offers a screen reader a move to each other column', async () => {
  await renderTomorrowTask();

  expect(getCard('Buy paint')).toHaveProp('accessibilityActions', [
    { name: 'today', label: 'Move to Today' },
    { name: 'nextWeek', label: 'Move to Next week' },
    { name: 'someday', label: 'Move to Someday' },
  ]);
});

it.each([
  ['today', TEST_TODAY],
  ['nextWeek', '2027-01-18'],
  ['someday', null],
])('saves a move to %s as the date %s', async (actionName, expectedDate) => {
  const { task, server } = await renderTomorrowTask();

  await moveCard('Buy paint', actionName);
  await actAndFlush();

  expect(server.database.tasks.get(task.id)?.scheduledDate).toBe(expectedDate);
});

it('returns a moved card to its column on Undo', async () => {
  await renderTomorrowTask();
  await moveCard('Buy paint', 'someday');

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(getColumn('Tomorrow').getByText('Buy paint')).toBeOnTheScreen();
});

it('shows a skeleton in each column until the first pull', async () => {
  const services = createFakeServices();
  services.network.beforeRequest = () => new Promise(() => {});

  await renderApp({ path: 'board', services });

  expect(screen.getAllByRole('progressbar')).toHaveLength(4);
});

it('leads from an empty board to the Inbox', async () => {
  await renderApp({ path: 'board' });

  await fireEvent.press(screen.getByRole('button', { name: 'Go to Inbox' }));

  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('renders only the moved card and the one that it reveals, among 10,000', async () => {
  const renderCard = jest.spyOn(boardCardModule, 'BoardCard');
  const tasks = Array.from({ length: 10_000 }, (_, sortIndex) => ({
    ...buildScheduledTask(`Task ${sortIndex}`, null),
    sortIndex,
  }));
  await renderApp({ path: 'board', tasks });
  renderCard.mockClear();

  await moveCard('Task 0', 'today');

  const renderedIds = renderCard.mock.calls.map(([props]) => props.taskId);
  expect(new Set(renderedIds)).toEqual(new Set([tasks[0]!.id, tasks[10]!.id]));
});
