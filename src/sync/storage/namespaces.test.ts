import { InMemoryStorage } from '../../../test/services/InMemoryStorage';
import { getUserNamespaces } from './namespaces';

it('prefixes keys with the format version and the user id', async () => {
  const storage = new InMemoryStorage();

  await getUserNamespaces(storage, 'maya').drafts.setItem('inbox', 'Buy');

  expect(await storage.getAllKeys()).toEqual(['v1:user:maya:drafts:inbox']);
});

it.each(['getMany', 'removeMany'] as const)(
  'passes at most 500 keys to %s',
  async method => {
    const storage = new InMemoryStorage();
    const spy = jest.spyOn(storage, method);
    const keys = Array.from({ length: 1_001 }, (_, index) => String(index));

    await getUserNamespaces(storage, 'maya').mutations[method](keys);

    expect(spy.mock.calls.map(([batch]) => batch.length)).toEqual([
      500, 500, 1,
    ]);
  },
);
