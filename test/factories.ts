import type {
  FocusSession,
  Project,
  ProjectMember,
  Tag,
  Task,
  User,
} from '../src/services/generated';
import { createTestId } from './createTestId';
import { TEST_NOW } from './services/FakeClock';

/** The id of `buildUser()`, who owns the entities of the other factories by default. */
export const TEST_USER_ID = '00000000-0000-4000-9000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-9000-000000000002';
export const TEST_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const CREATED_AT = '2027-01-04T08:00:00.000Z';
let taskCount = 0;

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya',
    locale: 'en-US',
    timezone: TEST_TIMEZONE,
    inboxAddress: 'k7m2x9q4tb@in.sunup.example',
    summaryTime: '07:30',
    summaryEnabled: true,
    hasPassword: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOtherUser(overrides: Partial<User> = {}): User {
  return buildUser({
    id: OTHER_USER_ID,
    email: 'sam@example.com',
    displayName: 'Sam',
    inboxAddress: 'p3w8d5r6hc@in.sunup.example',
    ...overrides,
  });
}

/** Each task is newer than the previous one and sorts after it. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  taskCount += 1;
  const createdAtMs = Date.parse(CREATED_AT) + taskCount;
  const createdAt = new Date(createdAtMs).toISOString();
  return {
    id: createTestId(),
    ownerId: TEST_USER_ID,
    projectId: null,
    title: `Task ${taskCount}`,
    notes: null,
    tagIds: [],
    status: overrides.scheduledDate ? 'scheduled' : 'inbox',
    scheduledDate: null,
    reminderAt: null,
    assigneeId: null,
    assignedById: null,
    source: 'typed',
    sortIndex: createdAtMs,
    createdAt,
    updatedAt: createdAt,
    completedAt: overrides.status === 'done' ? createdAt : null,
    droppedAt: overrides.status === 'dropped' ? createdAt : null,
    ...overrides,
  };
}

function buildMember(
  { id, displayName, email }: User,
  role: ProjectMember['role'] = 'member',
): ProjectMember {
  return { userId: id, displayName, email, role, joinedAt: CREATED_AT };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return buildSharedProject(buildUser(), [], overrides);
}

export function buildSharedProject(
  owner: User,
  members: User[],
  overrides: Partial<Project> = {},
): Project {
  return {
    id: createTestId(),
    ownerId: owner.id,
    name: 'Home',
    members: [
      buildMember(owner, 'owner'),
      ...members.map(member => buildMember(member)),
    ],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: createTestId(),
    ownerId: TEST_USER_ID,
    name: 'errand',
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A focus block that starts at `TEST_NOW`. */
export function buildFocusSession(
  overrides: Partial<FocusSession> = {},
): FocusSession {
  const durationSec = 25 * 60;
  return {
    id: createTestId(),
    userId: TEST_USER_ID,
    taskId: null,
    deviceId: createTestId(),
    phase: 'focus',
    state: 'running',
    startedAt: TEST_NOW.toISOString(),
    durationSec,
    endsAt: new Date(TEST_NOW.getTime() + durationSec * 1000).toISOString(),
    remainingSec: durationSec,
    completedFocusCount: 0,
    updatedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}
