import type { Project, Tag, Task } from '../services/generated';

/** Characters that Unicode decomposition leaves alone but that people type in their plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const NON_PLAIN_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);
/** The accents of Latin, Greek and Cyrillic. Kana voicing marks change a word, so they are not included. */
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(
      NON_PLAIN_PATTERN,
      character => PLAIN_FORMS[character] ?? character,
    );
}

// An edit replaces the task object, so an entry is never stale.
const foldedTextCache = new WeakMap<Task, string>();

function getFoldedText(task: Task): string {
  let text = foldedTextCache.get(task);
  if (text === undefined) {
    text = foldText(`${task.title}\n${task.notes ?? ''}`);
    foldedTextCache.set(task, text);
  }
  return text;
}

/** Folds the text of `tasks` ahead of the first query. */
export function indexTasks(tasks: readonly Task[]): void {
  tasks.forEach(getFoldedText);
}

function findIdsByName(
  entities: readonly (Project | Tag)[],
  sigil: '#' | '@',
  term: string,
): string[] {
  return entities
    .filter(({ name }) => foldText(sigil + name).includes(term))
    .map(({ id }) => id);
}

export type SearchScope = {
  tasks: readonly Task[];
  projects: readonly Project[];
  tags: readonly Tag[];
};

/** Returns the tasks, in their given order, whose title, notes, project or tags contain every word of `query`. */
export function searchTasks(
  { tasks, projects, tags }: SearchScope,
  query: string,
): Task[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return [];
  }
  const predicates = terms.map(term => {
    const projectIds = findIdsByName(projects, '#', term);
    const tagIds = findIdsByName(tags, '@', term);
    return (task: Task) =>
      getFoldedText(task).includes(term) ||
      projectIds.some(projectId => projectId === task.projectId) ||
      tagIds.some(tagId => task.tagIds.includes(tagId));
  });
  return tasks.filter(task =>
    predicates.every(matchesTerm => matchesTerm(task)),
  );
}
