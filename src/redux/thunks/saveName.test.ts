import {
  buildOtherUser,
  buildProject,
  buildSharedProject,
  buildTag,
  buildUser,
} from '../../../test/factories';
import { startCoreRuntime } from '../../../test/startCoreRuntime';
import { selectProjectById } from '../selectors';
import { createProject, renameProject } from './projectThunks';
import { createTag, renameTag } from './tagThunks';

const home = buildProject({ name: 'Home' });
const work = buildProject({ name: 'Work' });
const joined = buildSharedProject(buildOtherUser(), [buildUser()], {
  name: 'Trip',
});
const tag = buildTag({ name: 'errand' });
const seed = { projects: [home, work, joined], tags: [tag] };

it.each([
  ['a blank project name', createProject(' '), 'nameRequired'],
  ['a long project name', createProject('a'.repeat(61)), 'projectNameTooLong'],
  ['a used project name', createProject(' ｈｏｍｅ '), 'duplicateName'],
  ['a rename to a used name', renameProject(work.id, 'HOME'), 'duplicateName'],
  ['a used tag name', createTag('Errand'), 'duplicateName'],
  ['a long tag name', renameTag(tag.id, 'a'.repeat(41)), 'tagNameTooLong'],
])('refuses %s', async (_name, thunk, errorCode) => {
  const { dispatch } = await startCoreRuntime(seed);

  expect(dispatch(thunk)).toEqual({ ok: false, errorCode });
});

it('accepts the name of a joined project', async () => {
  const { dispatch } = await startCoreRuntime(seed);

  expect(dispatch(createProject('Trip')).ok).toBe(true);
});

it('accepts a rename that changes only the case', async () => {
  const { dispatch, getState } = await startCoreRuntime(seed);

  dispatch(renameProject(home.id, 'HOME'));

  expect(selectProjectById(getState(), home.id)?.name).toBe('HOME');
});
