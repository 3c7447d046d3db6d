import { buildTask } from '../../test/factories';
import { reuseIfEqual } from './reuseIfEqual';

const previous = buildTask({ tagIds: ['errand'] });

it('returns the previous entity for an equal copy', () => {
  expect(reuseIfEqual(previous, { ...previous, tagIds: ['errand'] })).toBe(
    previous,
  );
});

it.each([{ title: 'Renamed' }, { notes: '' }, { tagIds: ['phone'] }])(
  'returns the next entity when it differs by %j',
  fields => {
    const next = { ...previous, ...fields };

    expect(reuseIfEqual(previous, next)).toBe(next);
  },
);
