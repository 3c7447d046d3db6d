// Each exported function returns the mutations of one user action. A session is one phase.

import type { FocusSession, FocusSessionFields } from '../services/generated';
import {
  getFocusTimer,
  getNextTimer,
  isInProgress,
  resolveSession,
  type FocusTimer,
} from './focusTimer';
import { getMutationTimestamp, type MutationInput } from './mutation';

export interface FocusContext {
  /** The session that started last. */
  session: FocusSession | undefined;
  deviceId: string;
  nowMs: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  newSessionId: string;
}

type ProgressFields = Pick<
  FocusSession,
  'state' | 'endsAt' | 'remainingSec' | 'completedFocusCount'
>;

/** The server merges per field. These are always written together, so one edit wins all four. */
function getProgressFields(
  { remainingSec, completedFocusCount }: FocusTimer | FocusSession,
  state: FocusSession['state'],
  nowMs: number,
): ProgressFields {
  // Notifications have a resolution of one second, so the end is a whole second too.
  const endEpochSec = Math.floor(nowMs / 1000) + remainingSec;
  const endsAt =
    state === 'running' ? new Date(endEpochSec * 1000).toISOString() : null;
  return { state, endsAt, remainingSec, completedFocusCount };
}

function buildUpdate(
  session: FocusSession | undefined,
  fields: FocusSessionFields,
): MutationInput[] {
  return session
    ? [{ type: 'focusSession.update', targetId: session.id, fields }]
    : [];
}

function buildStateChange(
  { session, nowMs }: FocusContext,
  state: 'paused' | 'finished' | 'stopped',
): MutationInput[] {
  if (!session) {
    return [];
  }
  const resolvedSession = resolveSession(session, nowMs);
  return buildUpdate(session, getProgressFields(resolvedSession, state, nowMs));
}

/** Finishes the latest session first: the server would stop it without recording its progress. */
function buildNewSession(
  context: FocusContext,
  timer: FocusTimer,
  state: FocusSession['state'],
  taskId = context.session?.taskId ?? null,
): MutationInput[] {
  const { session, deviceId, nowMs, clockOffsetMs, newSessionId } = context;
  const isActive = session?.state === 'running' || session?.state === 'paused';
  const fields = {
    taskId,
    deviceId,
    phase: timer.phase,
    durationSec: timer.durationSec,
    startedAt: getMutationTimestamp(nowMs + clockOffsetMs, session?.startedAt),
    ...getProgressFields(timer, state, nowMs),
  };
  return [
    ...(isActive ? buildStateChange(context, 'finished') : []),
    { type: 'focusSession.create', targetId: newSessionId, fields },
  ];
}

export function buildStartMutations(context: FocusContext): MutationInput[] {
  const { session, deviceId, nowMs } = context;
  const timer = getFocusTimer(session, nowMs);
  switch (timer.status) {
    case 'running':
      return [];
    case 'paused':
      return buildUpdate(session, {
        deviceId,
        ...getProgressFields(timer, 'running', nowMs),
      });
    default:
      return buildNewSession(context, timer, 'running');
  }
}

export function buildPauseMutations(context: FocusContext): MutationInput[] {
  const { status } = getFocusTimer(context.session, context.nowMs);
  return status === 'running' ? buildStateChange(context, 'paused') : [];
}

/** A skipped phase is a finished session with time remaining and an unchanged count. */
export function buildSkipMutations(context: FocusContext): MutationInput[] {
  const timer = getFocusTimer(context.session, context.nowMs);
  if (timer.status === 'waiting') {
    return buildNewSession(context, timer, 'finished');
  }
  return isInProgress(timer) ? buildStateChange(context, 'finished') : [];
}

export function buildStopMutations(context: FocusContext): MutationInput[] {
  return buildStateChange(context, 'stopped');
}

/** Returns the mutations that give `session` its present progress again. */
export function buildRestoreMutations(
  session: FocusSession | undefined,
): MutationInput[] {
  if (!session) {
    return [];
  }
  const { state, endsAt, remainingSec, completedFocusCount } = session;
  const fields = { state, endsAt, remainingSec, completedFocusCount };
  return buildUpdate(session, fields);
}

/** The latest session holds the link. Before the first one, a stopped session is created for it. */
export function buildLinkMutations(
  context: FocusContext,
  taskId: string | null,
): MutationInput[] {
  const { session, nowMs } = context;
  if (session) {
    return buildUpdate(session, { taskId });
  }
  const idleTimer = getFocusTimer(undefined, nowMs);
  return buildNewSession(context, idleTimer, 'stopped', taskId);
}

/** Continues the block in progress on `taskId`, or starts the next one, ending any break. */
export function buildBlockMutations(
  context: FocusContext,
  taskId: string,
): MutationInput[] {
  const timer = getFocusTimer(context.session, context.nowMs);
  const block = timer.phase === 'focus' ? timer : getNextTimer(timer);
  return isInProgress(block)
    ? [...buildLinkMutations(context, taskId), ...buildStartMutations(context)]
    : buildNewSession(context, block, 'running', taskId);
}
