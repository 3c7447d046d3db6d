import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { MAX_MUTATIONS_PER_REQUEST } from '../../src/domain/limits';
import type {
  Mutation,
  PullResponse,
  PushResponse,
  SessionResponse,
  Task,
  TaskFields,
  User,
} from '../../src/services/generated';
import { splitIntoBatches } from '../../src/sync/splitIntoBatches';
import { API_URL } from './environment';
import { waitForCode } from './mailbox';

// A reused connection can race the server's idle timeout and fail with "socket hang up".
axios.defaults.httpAgent = new Agent({ keepAlive: false });

type MutationInput = Pick<Mutation, 'type' | 'fields'> & Partial<Mutation>;

export const createEmailAddress = (name = 'user'): string =>
  `${name}@${randomUUID().slice(0, 8)}.example.com`;

/** An account on the real server, driven over HTTP as a second device would. */
export class TestAccount {
  readonly session: SessionResponse;
  readonly user: User;
  readonly api: AxiosInstance;

  constructor(session: SessionResponse) {
    this.session = session;
    this.user = session.user;
    this.api = axios.create({
      baseURL: API_URL,
      headers: { Authorization: `Bearer ${session.token}` },
    });
  }

  static async create({
    email = createEmailAddress(),
    locale = 'en',
  } = {}): Promise<TestAccount> {
    const code = await waitForCode(email, () =>
      axios.post(`${API_URL}/auth/code`, { email }),
    );
    const { data } = await axios.post<SessionResponse>(
      `${API_URL}/auth/verify`,
      { email, code, locale },
    );
    return new TestAccount(data);
  }

  /** Returns the target ids; throws when the server rejects a mutation. */
  async pushMutations(inputs: MutationInput[]): Promise<string[]> {
    const mutations = inputs.map(input => ({
      id: randomUUID(),
      targetId: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...input,
    }));
    for (const batch of splitIntoBatches(
      mutations,
      MAX_MUTATIONS_PER_REQUEST,
    )) {
      const { data } = await this.api.post<PushResponse>('/sync', {
        mutations: batch,
      });
      const rejection = data.results.find(
        ({ status }) => status !== 'accepted',
      );
      if (rejection) {
        throw new Error(
          `A mutation was rejected with errorCode ${rejection.errorCode}`,
        );
      }
    }
    return mutations.map(({ targetId }) => targetId);
  }

  async pushMutation(
    type: Mutation['type'],
    fields: Mutation['fields'],
    targetId: string = randomUUID(),
  ): Promise<string> {
    await this.pushMutations([{ type, fields, targetId }]);
    return targetId;
  }

  createTask(fields: TaskFields): Promise<string> {
    return this.pushMutation('task.create', fields);
  }

  async pullFirstPage(): Promise<PullResponse> {
    return (await this.api.get<PullResponse>('/sync')).data;
  }

  async findTask(title: string): Promise<Task | undefined> {
    return (await this.pullFirstPage()).tasks.find(
      task => task.title === title,
    );
  }
}
