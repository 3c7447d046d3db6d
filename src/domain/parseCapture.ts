import { buildTitle, truncateTitle } from './capture/buildTitle';
import {
  findNameTokens,
  listTokenNames,
  type KnownNames,
} from './capture/findNameTokens';
import { findReminder, type ReminderContext } from './capture/findReminder';
import type { TextRange } from './capture/textRange';
import type { NameKind } from './capture/tokenSyntax';
import { countCodePoints, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from './limits';

export type CaptureError = 'emptyTitle' | 'textTooLong';

export interface CaptureToken extends TextRange {
  kind: NameKind | 'reminder';
}

export interface CaptureOptions {
  /** Existing names, which may contain spaces and other characters that end a new name. */
  knownNames?: KnownNames;
  /** Without this, times in the text stay in the title. */
  reminderContext?: ReminderContext;
}

export interface ParsedCapture {
  title: string;
  /** The whole text, when the title had to be truncated. */
  notes: string | null;
  projectName: string | null;
  tagNames: string[];
  /** ISO 8601 instant. */
  reminderAt: string | null;
  /** The ranges that were removed from the title, in order. */
  tokens: CaptureToken[];
  /** Why the capture cannot be saved. */
  error: CaptureError | null;
}

function validateCapture(
  title: string,
  notes: string | null,
): CaptureError | null {
  if (title === '') {
    return 'emptyTitle';
  }
  return countCodePoints(notes ?? '') > MAX_NOTES_LENGTH ? 'textTooLong' : null;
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

  const fullTitle = buildTitle(text, tokens);
  const isTruncated = countCodePoints(fullTitle) > MAX_TITLE_LENGTH;
  const notes = isTruncated ? text.trim().normalize('NFC') : null;

  return {
    title: isTruncated ? truncateTitle(fullTitle) : fullTitle,
    notes,
    projectName: listTokenNames(nameTokens, 'project')[0] ?? null,
    tagNames: listTokenNames(nameTokens, 'tag'),
    reminderAt: reminder?.date.toISOString() ?? null,
    tokens,
    error: validateCapture(fullTitle, notes),
  };
}
