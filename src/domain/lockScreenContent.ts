import type { FocusPhase, FocusSession } from '../services/generated';
import { resolveSession } from './focusTimer';

export interface LockScreenContent {
  taskTitle: string | null;
  phase: FocusPhase;
  state: 'running' | 'paused' | 'finished';
  /** The end minus the duration, never the current time: ActivityKit crashes on a reversed range. */
  startEpochSec: number;
  endEpochSec: number;
  remainingSec: number;
  durationSec: number;
  blockNumber: number;
}

/** Returns the number in its cycle of the block in progress, or else of the last completed one. */
function getBlockNumber({
  phase,
  state,
  completedFocusCount,
}: FocusSession): number {
  return phase === 'focus' && state !== 'finished'
    ? completedFocusCount + 1
    : Math.max(1, completedFocusCount);
}

/** Returns null when no cycle is under way. */
export function buildLockScreenContent(
  latestSession: FocusSession | undefined,
  taskTitle: string | null,
  nowMs: number,
): LockScreenContent | null {
  const session = latestSession && resolveSession(latestSession, nowMs);
  if (!session || session.state === 'stopped') {
    return null;
  }
  const { phase, state, endsAt, remainingSec, durationSec } = session;
  const endMs = endsAt ? Date.parse(endsAt) : nowMs + remainingSec * 1000;
  const endEpochSec = Math.floor(endMs / 1000);
  return {
    taskTitle,
    phase,
    state,
    startEpochSec: endEpochSec - durationSec,
    endEpochSec,
    remainingSec,
    durationSec,
    blockNumber: getBlockNumber(session),
  };
}
