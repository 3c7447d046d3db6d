import { useEffect, useEffectEvent } from 'react';
import { normalizeTaskText } from '../../domain/normalizeText';
import {
  validateTaskText,
  type ValidationErrorCode,
} from '../../domain/validation';
import { useDraft } from '../../hooks/useDraft';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveOnExit } from '../../hooks/useSaveOnExit';
import { updateTask } from '../../redux/thunks';
import type { Task } from '../../services/generated';

export type TaskTextFieldName = 'title' | 'notes';

type TaskTextDraft = {
  /** The draft if there is one, otherwise the saved text. A pull therefore never replaces an edit. */
  text: string;
  errorCode: ValidationErrorCode | null;
  setText: (text: string) => void;
  /** Saves a valid draft and keeps an invalid one. */
  saveDraft: () => void;
  discardDraft: () => void;
};

/** The draft store reads '' as no draft, so the prefix marks a field that the user has cleared. */
const DRAFT_PREFIX = '=';

/** Edits a text field through a persisted draft, which is also saved on unmount and in the background. */
export function useTaskTextDraft(
  task: Task,
  field: TaskTextFieldName,
): TaskTextDraft {
  const { store, drafts } = useRuntime();
  const draftKey = `task:${task.id}:${field}`;
  const [draft, setDraft] = useDraft(draftKey);
  const savedText = task[field] ?? '';
  const text = draft === '' ? savedText : draft.slice(DRAFT_PREFIX.length);

  const saveDraft = () => {
    // `draft` can be stale when a blur and an unmount happen in the same render.
    const currentDraft = drafts.getText(draftKey);
    if (currentDraft === '') {
      return;
    }
    const draftText = currentDraft.slice(DRAFT_PREFIX.length);
    if (
      draftText === savedText ||
      store.dispatch(updateTask(task.id, { [field]: draftText })).ok
    ) {
      setDraft('');
    }
  };

  const saveRecoveredDraft = useEffectEvent(saveDraft);
  useEffect(() => saveRecoveredDraft(), []);
  useSaveOnExit(saveDraft);

  return {
    text,
    errorCode: validateTaskText(normalizeTaskText({ [field]: text })),
    setText: newText => setDraft(DRAFT_PREFIX + newText),
    saveDraft,
    discardDraft: () => setDraft(''),
  };
}
