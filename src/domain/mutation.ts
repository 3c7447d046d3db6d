import type {
  FocusSessionFields,
  ProjectFields,
  TagFields,
  TaskFields,
  UserFields,
} from '../services/generated';

type NoFields = Record<never, never>;

interface FieldsByMutationType {
  'task.create': TaskFields & { title: string };
  'task.update': TaskFields;
  'task.delete': NoFields;
  'project.create': Required<ProjectFields>;
  'project.update': ProjectFields;
  'project.delete': NoFields;
  'tag.create': Required<TagFields>;
  'tag.update': TagFields;
  'tag.delete': NoFields;
  'focusSession.create': Required<FocusSessionFields>;
  'focusSession.update': FocusSessionFields;
  'user.update': UserFields;
}

/** An edit as its action describes it. `type` determines the type of `fields`. */
export type MutationInput = {
  [Type in keyof FieldsByMutationType]: {
    type: Type;
    targetId: string;
    fields: FieldsByMutationType[Type];
  };
}[keyof FieldsByMutationType];

/** An edit as the server receives it. */
export type TypedMutation = MutationInput & { id: string; updatedAt: string };

/** An edit in the queue, which is ordered by `sequence`. */
export type PendingMutation = TypedMutation & { sequence: number };

const TEXT_FIELD_NAMES = ['title', 'notes', 'name', 'displayName'];

/** Returns the text that the user typed for `mutation`, or an empty string. */
export function getTypedText(mutation: MutationInput): string {
  const fields: Record<string, unknown> = mutation.fields;
  return TEXT_FIELD_NAMES.map(name => fields[name])
    .filter(Boolean)
    .join('\n\n');
}

/** An edit always wins against the version that it was made on, even if the clock is behind. */
export function getMutationTimestamp(
  serverNowMs: number,
  displayedUpdatedAt: string | undefined,
): string {
  const earliestMs =
    displayedUpdatedAt === undefined ? 0 : Date.parse(displayedUpdatedAt) + 1;
  return new Date(Math.max(serverNowMs, earliestMs)).toISOString();
}
