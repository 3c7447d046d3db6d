import { useDraft } from '../../hooks/useDraft';
import { useRuntime } from '../../hooks/useRuntime';

export type TaskTextFieldName = 'title' | 'notes';

type TaskTextDraft = {
  /** Null when the field has no unsaved text. */
  draft: string | null;
  /** Also sees a change that has not been rendered yet. */
  readDraft: () => string | null;
  setDraft: (text: string | null) => void;
};

/** The draft store reads '' as no draft, so the prefix marks a field that the user has cleared. */
const DRAFT_PREFIX = '=';

const decodeDraft = (storedText: string) =>
  storedText === '' ? null : storedText.slice(DRAFT_PREFIX.length);

/** The unsaved text of a task's title or notes. It survives an app restart. */
export function useTaskTextDraft(
  taskId: string,
  field: TaskTextFieldName,
): TaskTextDraft {
  const { drafts } = useRuntime();
  const draftKey = `task:${taskId}:${field}`;
  const [storedText, setStoredText] = useDraft(draftKey);

  return {
    draft: decodeDraft(storedText),
    readDraft: () => decodeDraft(drafts.getText(draftKey)),
    setDraft: text => setStoredText(text === null ? '' : DRAFT_PREFIX + text),
  };
}
