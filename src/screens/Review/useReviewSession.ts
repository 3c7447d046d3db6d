import { useEffect, useMemo, useState } from 'react';
import type { ReviewOutcome } from '../../domain/reviewOutcome';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectInboxTaskIds, selectTaskById } from '../../redux/selectors';
import type { AppThunk } from '../../redux/store';
import { applyUndo, type Undo } from '../../redux/thunks';
import type { Task } from '../../services/generated';
import { durationsMs } from '../../theme';

/** `task` is the task as it was before the choice. */
export type ReviewChoice = { task: Task; outcome: ReviewOutcome; undo: Undo };

export type ReviewSession = {
  /** The Inbox at the start of the review, oldest first. */
  taskIds: readonly string[];
  /** Undefined once each of `taskIds` has left the Inbox, on this device or another. */
  currentTask: Task | undefined;
  remainingCount: number;
  /** The last choice, for the duration of its card's exit animation. */
  exitingChoice: ReviewChoice | null;
  undoneChoice: ReviewChoice | null;
  canUndo: boolean;
  /** Dispatches `edit`, which must take the current task out of the Inbox. */
  applyChoice: (outcome: ReviewOutcome, edit: AppThunk<Undo>) => void;
  undoChoice: () => void;
};

export function useReviewSession(): ReviewSession {
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const inboxTaskIds = useAppSelector(selectInboxTaskIds);
  const [taskIds, setTaskIds] = useState<string[]>([]);
  const [choices, setChoices] = useState<ReviewChoice[]>([]);
  const [exitingChoice, setExitingChoice] = useState<ReviewChoice | null>(null);
  const [undoneChoice, setUndoneChoice] = useState<ReviewChoice | null>(null);

  // The review starts once the Inbox has tasks: those sent overnight can arrive just after a cold start.
  if (taskIds.length === 0 && inboxTaskIds.length > 0) {
    setTaskIds([...inboxTaskIds].reverse());
  }

  const remainingIds = useMemo(() => {
    const inboxIdSet = new Set(inboxTaskIds);
    return taskIds.filter(taskId => inboxIdSet.has(taskId));
  }, [inboxTaskIds, taskIds]);
  const currentTask = useAppSelector(state =>
    selectTaskById(state, remainingIds[0] ?? null),
  );

  useEffect(() => {
    if (!exitingChoice) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setExitingChoice(null),
      durationsMs.long,
    );
    return () => clearTimeout(timeoutId);
  }, [exitingChoice]);

  const applyChoice: ReviewSession['applyChoice'] = (outcome, edit) => {
    if (currentTask) {
      const choice = { task: currentTask, outcome, undo: dispatch(edit) };
      setChoices([...choices, choice]);
      setExitingChoice(choice);
      setUndoneChoice(null);
      playHaptic(remainingIds.length === 1 ? 'success' : 'impact');
    }
  };

  const undoChoice = () => {
    const choice = choices.at(-1);
    if (choice) {
      dispatch(applyUndo(choice.undo));
      setChoices(choices.slice(0, -1));
      setExitingChoice(null);
      setUndoneChoice(choice);
      playHaptic('selection');
    }
  };

  return {
    taskIds,
    currentTask,
    remainingCount: remainingIds.length,
    exitingChoice,
    undoneChoice,
    canUndo: choices.length > 0,
    applyChoice,
    undoChoice,
  };
}
