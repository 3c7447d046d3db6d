import { foldName } from '../foldName';
import { MAX_PROJECT_NAME_LENGTH } from '../limits';
import type { ParsedCapture } from '../parseCapture';
import { findNameTokens, type KnownNames } from './findNameTokens';
import type { TextRange } from './textRange';
import { findMarkers, type NameKind } from './tokenSyntax';

export interface NameSuggestions {
  kind: NameKind;
  /** The token being typed, marker included. */
  range: TextRange;
  /** The text after the marker. */
  query: string;
  /** Existing names, those that begin with the typed text first. */
  names: string[];
  /** The typed name, if saving would create it. */
  newName: string | null;
}

const MAX_SUGGESTION_COUNT = 12;

function filterNames(names: readonly string[], query: string): string[] {
  const key = foldName(query);
  return names
    .map(name => ({ name, matchIndex: foldName(name).indexOf(key) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ name }) => name);
}

/** Returns completions for the token at `caretIndex`, or null if there are none. */
export function suggestNames(
  text: string,
  caretIndex: number,
  knownNames: KnownNames,
): NameSuggestions | null {
  const marker = findMarkers(text.slice(0, caretIndex)).at(-1);
  if (!marker || caretIndex - marker.index - 1 > MAX_PROJECT_NAME_LENGTH) {
    return null;
  }
  const { kind, index: start } = marker;
  const tokens = findNameTokens(text, knownNames);
  const isSecondProject =
    kind === 'project' &&
    tokens.some(token => token.kind === kind && token.start < start);
  const typedToken = tokens.find(
    token => token.start === start && token.end >= caretIndex,
  );
  const end = typedToken?.end ?? caretIndex;
  const query = text.slice(start + 1, end);
  if (isSecondProject || /^\s/.test(query)) {
    return null;
  }

  const names = filterNames(knownNames[kind], query);
  const isKnown = names.some(name => foldName(name) === foldName(query));
  const newName = typedToken && !isKnown ? typedToken.name : null;
  if (names.length === 0 && newName === null) {
    return null;
  }
  return {
    kind,
    range: { start, end },
    query,
    names: names.slice(0, MAX_SUGGESTION_COUNT),
    newName,
  };
}

/** Replaces the name in the token at `range`, and leaves one space after it. */
export function completeToken(
  text: string,
  range: TextRange,
  name: string,
): string {
  const remainder = text.slice(range.end).replace(/^ /, '');
  return `${text.slice(0, range.start + 1)}${name} ${remainder}`;
}

/** Returns `capture` without the name that `suggestions` is still completing. */
export function omitTypedName(
  capture: ParsedCapture,
  suggestions: NameSuggestions | null,
): ParsedCapture {
  return suggestions?.kind === 'project' &&
    suggestions.query === capture.projectName
    ? { ...capture, projectName: null }
    : {
        ...capture,
        tagNames: capture.tagNames.filter(name => name !== suggestions?.query),
      };
}
