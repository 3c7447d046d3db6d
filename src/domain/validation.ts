import type { TaskFields } from '../services/generated';
import { findByName } from './findByName';
import {
  countCodePoints,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';

export type ValidationErrorCode =
  | 'titleRequired'
  | 'titleTooLong'
  | 'notesTooLong'
  | 'nameRequired'
  | 'projectNameTooLong'
  | 'tagNameTooLong'
  | 'displayNameTooLong'
  | 'duplicateName';

export type ValidationResult<Success = unknown> =
  ({ ok: true } & Success) | { ok: false; errorCode: ValidationErrorCode };

const MAX_NAME_LENGTHS = {
  projectName: MAX_PROJECT_NAME_LENGTH,
  tagName: MAX_TAG_NAME_LENGTH,
  displayName: MAX_DISPLAY_NAME_LENGTH,
};

/** Validates the normalised text fields that are present. */
export function validateTaskText({
  title,
  notes,
}: TaskFields): ValidationErrorCode | null {
  if (title === '') {
    return 'titleRequired';
  }
  if (countCodePoints(title ?? '') > MAX_TITLE_LENGTH) {
    return 'titleTooLong';
  }
  if (countCodePoints(notes ?? '') > MAX_NOTES_LENGTH) {
    return 'notesTooLong';
  }
  return null;
}

/** Validates a normalised `name`, which must differ from the names of `siblings`. */
export function validateName(
  kind: keyof typeof MAX_NAME_LENGTHS,
  name: string,
  siblings: readonly { name: string }[] = [],
): ValidationErrorCode | null {
  if (name === '') {
    return 'nameRequired';
  }
  if (countCodePoints(name) > MAX_NAME_LENGTHS[kind]) {
    return `${kind}TooLong`;
  }
  return findByName(siblings, name) ? 'duplicateName' : null;
}
