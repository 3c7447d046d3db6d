import {
  buildBlockMutations,
  buildLinkMutations,
  buildPauseMutations,
  buildRestoreMutations,
  buildSkipMutations,
  buildStartMutations,
  buildStopMutations,
  type FocusContext,
} from '../../domain/focusActions';
import type { MutationInput } from '../../domain/mutation';
import { selectClockOffsetMs, selectDeviceId } from '../selectors';
import { selectLatestFocusSession } from '../selectors/focusSelectors';
import type { AppThunk } from '../store';
import { enqueueMutations, type Undo } from './mutationThunks';

function editTimer(
  buildMutations: (context: FocusContext) => MutationInput[],
): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const deviceId = selectDeviceId(state);
    if (deviceId) {
      const mutations = buildMutations({
        session: selectLatestFocusSession(state),
        deviceId,
        nowMs: services.clock.now(),
        clockOffsetMs: selectClockOffsetMs(state),
        newSessionId: services.createId(),
      });
      dispatch(enqueueMutations(mutations));
    }
  };
}

/** Starts the waiting phase or resumes the paused one. */
export function startTimer(): AppThunk {
  return editTimer(buildStartMutations);
}

export function pauseTimer(): AppThunk {
  return editTimer(buildPauseMutations);
}

export function skipPhase(): AppThunk {
  return editTimer(buildSkipMutations);
}

export function stopTimer(): AppThunk<Undo> {
  return (dispatch, getState) => {
    const undo = buildRestoreMutations(selectLatestFocusSession(getState()));
    dispatch(editTimer(buildStopMutations));
    return undo;
  };
}

/** A null `taskId` removes the link. */
export function linkFocusTask(taskId: string | null): AppThunk {
  return editTimer(context => buildLinkMutations(context, taskId));
}

/** Links the task and leaves a block running. */
export function focusOnTask(taskId: string): AppThunk {
  return editTimer(context => buildBlockMutations(context, taskId));
}
