import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import type {
  Mutation,
  PullResponse,
  PushResponse,
  SessionResponse,
  Task,
  TaskFields,
  User,
} from '../../src/services/generated';
import { API_URL } from './environment';
import { waitForCode } from './mailbox';

// A reused connection can race the server's idle timeout and fail with "socket hang up".
axios.defaults.httpAgent = new Agent({ keepAlive: false });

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

  /** Returns `targetId`; throws when the server rejects the mutation. */
  async pushMutation(
    type: Mutation['type'],
    fields: Mutation['fields'],
    targetId: string = randomUUID(),
  ): Promise<string> {
    const mutation = {
      id: randomUUID(),
      type,
      targetId,
      updatedAt: new Date().toISOString(),
      fields,
    };
    const { data } = await this.api.post<PushResponse>('/sync', {
      mutations: [mutation],
    });
    if (data.results[0]?.status !== 'accepted') {
      throw new Error(
        `${type} was rejected with errorCode ${data.results[0]?.errorCode}`,
      );
    }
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
