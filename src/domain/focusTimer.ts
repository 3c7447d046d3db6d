// The end of a phase is derived from `endsAt` and is not written when it happens: that write
// would overwrite a pause made on an offline device.

import type { FocusPhase, FocusSession } from '../services/generated';
import { getDayRange, type CalendarDate } from './calendarDate';

export const BLOCKS_PER_CYCLE = 4;

const DURATION_SEC_BY_PHASE: Record<FocusPhase, number> = {
  focus: 25 * 60,
  shortBreak: 5 * 60,
  longBreak: 15 * 60,
};

export interface FocusTimer {
  /** `idle` precedes a cycle; `waiting` is between two of its phases. */
  status: 'idle' | 'waiting' | 'running' | 'paused';
  phase: FocusPhase;
  /** From 0 to `BLOCKS_PER_CYCLE`; the end of a long break resets it. */
  completedFocusCount: number;
  durationSec: number;
  remainingSec: number;
  /** Null unless running. */
  endMs: number | null;
}

type CyclePosition = Pick<FocusTimer, 'phase' | 'completedFocusCount'>;

function buildWaitingTimer(
  phase: FocusPhase,
  completedFocusCount: number,
): FocusTimer {
  const durationSec = DURATION_SEC_BY_PHASE[phase];
  return {
    status: 'waiting',
    phase,
    completedFocusCount,
    durationSec,
    remainingSec: durationSec,
    endMs: null,
  };
}

/** Never exceeds `durationSec`, even if a device whose clock is ahead set `endsAt`. */
function getRemainingSec(session: FocusSession, nowMs: number): number {
  if (session.state !== 'running' || session.endsAt === null) {
    return session.remainingSec;
  }
  const remainingSec = Math.ceil((Date.parse(session.endsAt) - nowMs) / 1000);
  return Math.min(Math.max(0, remainingSec), session.durationSec);
}

/** Returns `session` at `nowMs`: finished and counted if it has run to its end. */
export function resolveSession(
  session: FocusSession,
  nowMs: number,
): FocusSession {
  const remainingSec = getRemainingSec(session, nowMs);
  if (session.state !== 'running' || remainingSec > 0) {
    return { ...session, remainingSec };
  }
  const completedFocusCount =
    session.completedFocusCount + (session.phase === 'focus' ? 1 : 0);
  return { ...session, state: 'finished', remainingSec, completedFocusCount };
}

/** Returns the timer that waits after `phase`. `completedFocusCount` includes that phase if it counted. */
export function getNextTimer({
  phase,
  completedFocusCount,
}: CyclePosition): FocusTimer {
  if (phase !== 'focus') {
    return buildWaitingTimer('focus', completedFocusCount % BLOCKS_PER_CYCLE);
  }
  return buildWaitingTimer(
    completedFocusCount < BLOCKS_PER_CYCLE ? 'shortBreak' : 'longBreak',
    completedFocusCount,
  );
}

export function getFocusTimer(
  latestSession: FocusSession | undefined,
  nowMs: number,
): FocusTimer {
  const session = latestSession && resolveSession(latestSession, nowMs);
  if (!session || session.state === 'stopped') {
    return { ...buildWaitingTimer('focus', 0), status: 'idle' };
  }
  if (session.state === 'finished') {
    return getNextTimer(session);
  }
  const { phase, completedFocusCount, durationSec, remainingSec } = session;
  const endMs =
    session.state === 'running' && session.endsAt !== null
      ? Date.parse(session.endsAt)
      : null;
  return {
    status: endMs === null ? 'paused' : 'running',
    phase,
    completedFocusCount,
    durationSec,
    remainingSec,
    endMs,
  };
}

export function isInProgress({ status }: FocusTimer): boolean {
  return status === 'running' || status === 'paused';
}

/** Sums the blocks that began on `date` and have ended, a skipped or stopped one up to that point. */
export function sumFocusedMinutes(
  sessions: readonly FocusSession[],
  date: CalendarDate,
  nowMs: number,
): number {
  const [dayStart, dayEnd] = getDayRange(date);
  const focusedSec = sessions
    .filter(({ startedAt }) => startedAt >= dayStart && startedAt < dayEnd)
    .filter(({ phase }) => phase === 'focus')
    .map(session => resolveSession(session, nowMs))
    .filter(({ state }) => state === 'finished' || state === 'stopped')
    .reduce((sum, block) => sum + block.durationSec - block.remainingSec, 0);
  return Math.floor(focusedSec / 60);
}
