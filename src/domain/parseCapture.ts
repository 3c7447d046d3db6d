import { buildTaskText, type TaskText } from './capture/buildTaskText';
import {
  findNameTokens,
  listTokenNames,
  type KnownNames,
} from './capture/findNameTokens';
import { findReminder, type ReminderContext } from './capture/findReminder';
import type { TextRange } from './capture/textRange';
import type { NameKind } from './capture/tokenSyntax';
import { countCodePoints, MAX_TITLE_LENGTH } from './limits';

export interface CaptureToken extends TextRange {
  kind: NameKind | 'reminder';
}

export interface CaptureOptions {
  /** Existing names, which may contain spaces and other characters that end a new name. */
  knownNames?: KnownNames;
  /** Without this, times in the text stay in the title. */
  reminderContext?: ReminderContext;
}

export interface ParsedCapture extends TaskText {
  projectName: string | null;
  tagNames: string[];
  /** ISO 8601 instant. */
  reminderAt: string | null;
  /** The words that set `reminderAt`. */
  reminderPhrase: string | null;
  /** The ranges that were removed from the title, in order. */
  tokens: CaptureToken[];
}

/** Splits captured `text` into a title, a #project, @tags and a reminder. */
export function parseCapture(
  text: string,
  {
    knownNames = { project: [], tag: [] },
    reminderContext,
  }: CaptureOptions = {},
): ParsedCapture {
  const nameTokens = findNameTokens(text, knownNames);
  // A time inside a pasted document is not a request for a reminder.
  const reminder =
    reminderContext && countCodePoints(text) <= MAX_TITLE_LENGTH
      ? findReminder(text, nameTokens, reminderContext)
      : null;
  const reminderTokens = (reminder?.ranges ?? []).map(
    (range): CaptureToken => ({ ...range, kind: 'reminder' }),
  );
  const tokens = [...nameTokens, ...reminderTokens]
    .map(({ kind, start, end }) => ({ kind, start, end }))
    .sort((first, second) => first.start - second.start);

  return {
    ...buildTaskText(text, tokens),
    projectName: listTokenNames(nameTokens, 'project')[0] ?? null,
    tagNames: listTokenNames(nameTokens, 'tag'),
    reminderAt: reminder?.date.toISOString() ?? null,
    reminderPhrase: reminder?.phrase ?? null,
    tokens,
  };
}
