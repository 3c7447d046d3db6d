import { buildProject, buildTag, buildTask } from '../../test/factories';
import { searchTasks } from './searchTasks';

const project = buildProject({ name: 'Garden' });
const tag = buildTag({ name: 'errand' });
const scope = {
  projects: [project],
  tags: [tag],
  tasks: [
    buildTask({ title: 'Buy bulbs', projectId: project.id }),
    buildTask({ title: 'Buy stamps', tagIds: [tag.id] }),
    buildTask({ title: 'Call Ann', notes: 'About the garden gate (100%)' }),
  ],
};

it.each([
  ['bu', ['Buy bulbs', 'Buy stamps']],
  ['gate', ['Call Ann']],
  ['garden', ['Buy bulbs', 'Call Ann']],
  ['#garden', ['Buy bulbs']],
  ['@err', ['Buy stamps']],
  ['  errand   buy ', ['Buy stamps']],
  ['(100%', ['Call Ann']],
  ['buy gate', []],
  [' ', []],
])('the query %j finds %j', (query, expectedTitles) => {
  expect(searchTasks(scope, query).map(task => task.title)).toEqual(
    expectedTitles,
  );
});

it.each([
  ['CAFE', 'Réserver le café', 1],
  ['café', 'Cafe order', 1],
  ['strasse', 'Straße fegen', 1],
  ['lodz', 'Pociąg: Łódź', 1],
  ['ann’s', "Ann's keys", 1],
  ['ｐｃ', 'Update PC', 1],
  ['우유', '우유 사기', 1],
  ['かき', 'かぎを探す', 0],
])(
  'the query %j against the title %j has %i matches',
  (query, title, expectedCount) => {
    const tasks = [buildTask({ title })];

    expect(searchTasks({ tasks, projects: [], tags: [] }, query)).toHaveLength(
      expectedCount,
    );
  },
);
