import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSaveOnExit } from '../../hooks/useSaveOnExit';
import { reportUnsavedText, updateTask } from '../../redux/thunks';
import type { Task } from '../../services/generated';
import { useTaskTextDraft, type TaskTextFieldName } from './useTaskTextDraft';

type TaskTextInputProps = {
  /** The draft if there is one, otherwise the saved text. A pull therefore never replaces an edit. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** Saves a valid draft on blur, on unmount and in the background. An invalid draft is kept. */
export function useTaskTextInput(
  task: Task,
  field: TaskTextFieldName,
): TaskTextInputProps {
  const dispatch = useAppDispatch();
  const { draft, readDraft, setDraft } = useTaskTextDraft(task.id, field);
  const savedText = task[field] ?? '';

  const saveDraft = () => {
    const text = readDraft()?.text;
    if (
      text !== undefined &&
      (text === savedText ||
        dispatch(updateTask(task.id, { [field]: text })).ok)
    ) {
      setDraft(null);
    }
  };

  // A draft from an earlier visit must not overwrite what another device has saved since.
  const recoverDraft = useEffectEvent(() => {
    if (draft && draft.baseText !== savedText && draft.text !== savedText) {
      dispatch(reportUnsavedText(draft.text, 'editConflict'));
      setDraft(null);
    } else {
      saveDraft();
    }
  });
  useEffect(() => recoverDraft(), []);
  useSaveOnExit(saveDraft);

  return {
    value: draft?.text ?? savedText,
    onChangeText: text => setDraft({ text, baseText: savedText }),
    onBlur: saveDraft,
  };
}
