import { openApp } from '../support/openApp';
import { TestAccount } from '../support/TestAccount';
import { LONG_TITLE, type SceneContext, type Scenes } from './Scene';

const LONG_NAME = LONG_TITLE.slice(0, 60);

/** Opens Projects, then presses the buttons whose names start with `buttonNames`, in order. */
async function openFromProjects(
  { page, robin }: SceneContext,
  ...buttonNames: string[]
) {
  await openApp(page, robin, '/projects');
  await page.getByRole('button', { name: 'errand' }).waitFor();
  for (const name of buttonNames) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  }
}

async function openEmptyList(
  { page }: SceneContext,
  path: string,
  expectedText: string,
) {
  await openApp(page, await TestAccount.create(), path);
  await page.getByText(expectedText).waitFor();
}

async function searchFor(
  context: SceneContext,
  query: string,
  expectedText: string,
) {
  await openFromProjects(context, context.t('common.search'));
  await context.page.getByRole('searchbox').fill(query);
  await context.page.getByText(expectedText).waitFor();
}

export const projectScenes: Scenes = {
  projects: context => openFromProjects(context),
  'projects-empty': context =>
    openEmptyList(context, '/projects', context.t('projects.firstProjectHint')),
  'projects-long-name': async context => {
    const projectId = await context.robin.pushMutation('project.create', {
      name: LONG_NAME,
    });
    await context.robin.createTask({ title: LONG_TITLE, projectId });
    await openFromProjects(context);
  },
  'projects-duplicate-name': async context => {
    const { page, t } = context;
    await openFromProjects(context, t('projects.project.new'));
    await page.getByRole('dialog').getByRole('textbox').fill('home');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
  },
  project: context => openFromProjects(context, 'Home'),
  'project-menu': context =>
    openFromProjects(context, 'Home', context.t('projects.more')),
  'project-delete': async context => {
    const { page, t } = context;
    await openFromProjects(
      context,
      'Home',
      t('projects.more'),
      t('projects.project.delete'),
    );
    await page.getByText(t('projects.project.deleteMessage')).waitFor();
  },
  'project-empty': async context => {
    await context.robin.pushMutation('project.create', { name: 'Garden' });
    await openFromProjects(context, 'Garden');
  },
  'project-missing': context =>
    openEmptyList(
      context,
      '/projects/unknown',
      context.t('projects.project.missingTitle'),
    ),
  'list-tag': context => openFromProjects(context, 'errand'),
  'list-done': context =>
    openFromProjects(context, context.t('projects.done.title')),
  'list-done-empty': context =>
    openEmptyList(context, '/done', context.t('projects.done.emptyTitle')),
  'list-dropped': async context => {
    await context.robin.createTask({ title: LONG_TITLE, status: 'dropped' });
    await openFromProjects(context, context.t('projects.dropped.title'));
  },
  'list-handed-off': context =>
    openFromProjects(context, context.t('projects.handedOff.title')),
  'search-prompt': context =>
    searchFor(context, '', context.t('projects.search.promptTitle')),
  'search-results': context =>
    searchFor(context, 'the', 'Ask about the spare key'),
  'search-no-matches': context =>
    searchFor(context, 'zebra', context.t('projects.search.emptyTitle')),
};
