import { foldName } from '../foldName';
import {
  countCodePoints,
  MAX_PROJECT_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
} from '../limits';
import type { TextRange } from './textRange';
import { findMarkers, readWord, type NameKind } from './tokenSyntax';

export interface NameToken extends TextRange {
  kind: NameKind;
  name: string;
}

export type KnownNames = Record<NameKind, readonly string[]>;

const MAX_NAME_LENGTHS = {
  project: MAX_PROJECT_NAME_LENGTH,
  tag: MAX_TAG_NAME_LENGTH,
};
// The server accepts 500 tags on a task. Further tokens stay text.
const MAX_TOKEN_COUNT = 500;

const NAME_START = /^[\p{L}\p{Extended_Pictographic}\p{Regional_Indicator}]/u;
// Letters, digits and emoji sequences, with connectors only between them, as in R&D. A name may end like C# or C++.
const NAME =
  /^(?:[-_.&'’+〜～・]*[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\p{M}\p{Cf}])+[+#]*/u;
const PUNCTUATION_ONLY = /^\p{P}*$/u;

/** Returns the name that `word` spells before its trailing punctuation. */
function matchPlainName(word: string): string | undefined {
  const name = NAME_START.test(word) ? NAME.exec(word)?.[0] : undefined;
  return name && PUNCTUATION_ONLY.test(word.slice(name.length))
    ? name
    : undefined;
}

/** Returns the names that the token syntax cannot spell, such as "New Kitchen", longest first. */
function listCompoundNames(names: readonly string[]): string[] {
  return names
    .filter(name => matchPlainName(name) !== name)
    .sort((first, second) => second.length - first.length);
}

function matchCompoundName(
  text: string,
  index: number,
  compoundNames: string[],
): string | undefined {
  return compoundNames.find(name => {
    const end = index + name.length;
    return (
      text.slice(index, end).toLowerCase() === name.toLowerCase() &&
      PUNCTUATION_ONLY.test(readWord(text, end))
    );
  });
}

/** Returns the first #project token and every @tag token of `text`, in order. */
export function findNameTokens(
  text: string,
  knownNames: KnownNames,
): NameToken[] {
  const compoundNames = {
    project: listCompoundNames(knownNames.project),
    tag: listCompoundNames(knownNames.tag),
  };
  const tokens: NameToken[] = [];
  let hasProject = false;

  for (const { kind, index } of findMarkers(text)) {
    const isInsideToken = index < (tokens.at(-1)?.end ?? 0);
    if (isInsideToken || (kind === 'project' && hasProject)) {
      continue;
    }
    const spelling =
      matchCompoundName(text, index + 1, compoundNames[kind]) ??
      matchPlainName(readWord(text, index + 1)) ??
      '';
    const name = spelling.normalize('NFC');
    if (name !== '' && countCodePoints(name) <= MAX_NAME_LENGTHS[kind]) {
      const end = index + 1 + spelling.length;
      tokens.push({ kind, name, start: index, end });
      hasProject ||= kind === 'project';
    }
  }
  return tokens.slice(0, MAX_TOKEN_COUNT);
}

/** Returns each distinct name of `kind` in its first spelling. */
export function listTokenNames(tokens: NameToken[], kind: NameKind): string[] {
  const namesByKey = new Map<string, string>();
  for (const { name } of tokens.filter(token => token.kind === kind)) {
    const key = foldName(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}
