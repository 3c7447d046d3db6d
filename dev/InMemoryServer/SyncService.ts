import type { TypedMutation } from '../../src/domain/mutation';
import type { Clock } from '../../src/services/CoreServices';
import { Emitter } from '../../src/services/Emitter';
import type {
  MutationResult,
  PullResponse,
  User,
} from '../../src/services/generated';
import { ChangeLog } from './ChangeLog';
import type { Database } from './Database';
import { MutationProcessor } from './MutationProcessor';

export class SyncService {
  pageSize = 2_000;
  /** Emits the id of each user for whom something has changed. */
  readonly changes = new Emitter<string>();
  private readonly changeLogs = new Map<string, ChangeLog>();
  private readonly processor: MutationProcessor;
  private epoch = 1;

  constructor(
    private readonly database: Database,
    private readonly clock: Pick<Clock, 'now'>,
  ) {
    this.processor = new MutationProcessor(database, clock);
  }

  pushMutations(user: User, mutations: TypedMutation[]): MutationResult[] {
    const results = mutations.map(mutation =>
      this.processor.processMutation(mutation, user),
    );
    this.recordChanges();
    return results;
  }

  /** Returns null if `cursor` is unusable. */
  pullChanges(user: User, cursor = `${this.epoch}.0`): PullResponse | null {
    const [epoch, version] = cursor.split('.').map(Number);
    if (epoch !== this.epoch || version === undefined) {
      return null;
    }
    const visible = this.database.listVisibleEntities(user.id);
    const { lastVersion, ...page } = this.getChangeLog(user.id).readPage(
      user,
      visible,
      version,
      this.pageSize,
    );
    const serverTime = new Date(this.clock.now()).toISOString();
    return { ...page, cursor: `${epoch}.${lastVersion}`, serverTime };
  }

  /** Records and announces every change to the database since the previous call. */
  recordChanges(): void {
    for (const user of this.database.users.values()) {
      const visible = this.database.listVisibleEntities(user.id);
      if (this.getChangeLog(user.id).recordSnapshot(user, visible)) {
        this.changes.emit(user.id);
      }
    }
  }

  /** Invalidates every cursor and forgets removals, as a database restore does. */
  expireCursors(): void {
    this.epoch += 1;
    this.changeLogs.clear();
    this.recordChanges();
  }

  private getChangeLog(userId: string): ChangeLog {
    const changeLog = this.changeLogs.get(userId) ?? new ChangeLog();
    this.changeLogs.set(userId, changeLog);
    return changeLog;
  }
}
