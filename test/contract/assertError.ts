import assert from 'node:assert';

import type { ErrorResponse } from '../../src/services/generated';

export function assertError(
  response: { status: number; body?: unknown },
  expectedStatus: number,
  expectedErrorCode: string,
): void {
  assert.strictEqual(response.status, expectedStatus);
  assert.strictEqual(
    (response.body as ErrorResponse).errorCode,
    expectedErrorCode,
  );
}
