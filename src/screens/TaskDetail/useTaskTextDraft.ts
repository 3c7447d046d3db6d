import { useDraft } from '../../hooks/useDraft';
import { useRuntime } from '../../hooks/useRuntime';

export type TaskTextFieldName = 'title' | 'notes';

/** `baseText` is the field's saved text at the time of the edit. */
type Draft = { text: string; baseText: string };

type TaskTextDraft = {
  /** Null when the field has no unsaved text. */
  draft: Draft | null;
  /** Also sees a change that has not been rendered yet. */
  readDraft: () => Draft | null;
  setDraft: (draft: Draft | null) => void;
};

const parseDraft = (json: string): Draft | null =>
  json === '' ? null : JSON.parse(json);

/** The unsaved text of a task's title or notes. It survives an app restart. */
export function useTaskTextDraft(
  taskId: string,
  field: TaskTextFieldName,
): TaskTextDraft {
  const { drafts } = useRuntime();
  const draftKey = `task:${taskId}:${field}`;
  const [json, setJson] = useDraft(draftKey);

  return {
    draft: parseDraft(json),
    readDraft: () => parseDraft(drafts.getText(draftKey)),
    setDraft: draft => setJson(draft ? JSON.stringify(draft) : ''),
  };
}
