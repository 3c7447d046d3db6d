import { randomUUID } from 'node:crypto';

import type { MutationInput, TypedMutation } from '../../src/domain/mutation';
import type {
  MutationResult,
  PullResponse,
  PushResponse,
  SessionResponse,
} from '../../src/services/generated';

export interface ContractRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  token?: string;
  body?: unknown;
}

/** A server under test. */
export interface ContractTarget {
  sendRequest(
    request: ContractRequest,
  ): Promise<{ status: number; body?: unknown }>;
  /** Runs `action` and returns the sign-in code that it sends to `email`. */
  waitForCode(email: string, action: () => Promise<unknown>): Promise<string>;
}

/** Test bodies by name. They use node:assert, so that Jest and Playwright can both run them. */
export type ContractCases = Record<
  string,
  (target: ContractTarget) => Promise<void>
>;

export interface Account extends SessionResponse {
  push(...mutations: TypedMutation[]): Promise<MutationResult[]>;
  pull(since?: string): Promise<PullResponse>;
}

/** Returns an instant in the past, `offsetSec` after a fixed one. */
export function getTimestamp(offsetSec = 0): string {
  return new Date(Date.UTC(2025, 0, 1, 0, 0, offsetSec)).toISOString();
}

export function buildMutation<Type extends MutationInput['type']>(
  type: Type,
  fields: Extract<MutationInput, { type: Type }>['fields'],
  targetId: string = randomUUID(),
  updatedAt = getTimestamp(),
) {
  return { id: randomUUID(), type, targetId, updatedAt, fields };
}

/** Requests a code for a new address. */
export async function requestSignInCode(target: ContractTarget) {
  const email = `${randomUUID()}@example.com`;
  const code = await target.waitForCode(email, () =>
    target.sendRequest({ method: 'POST', path: '/auth/code', body: { email } }),
  );
  return { email, code };
}

export function verifySignInCode(
  target: ContractTarget,
  body: { email: string; code: string },
) {
  return target.sendRequest({ method: 'POST', path: '/auth/verify', body });
}

export async function createAccount(target: ContractTarget): Promise<Account> {
  const response = await verifySignInCode(
    target,
    await requestSignInCode(target),
  );
  const { token, user } = response.body as SessionResponse;
  const request = { path: '/sync', token };
  return {
    token,
    user,
    async push(...mutations) {
      const { body } = await target.sendRequest({
        ...request,
        method: 'POST',
        body: { mutations },
      });
      return (body as PushResponse).results;
    },
    async pull(since) {
      const query = since === undefined ? undefined : { since };
      const { body } = await target.sendRequest({
        ...request,
        method: 'GET',
        query,
      });
      return body as PullResponse;
    },
  };
}
