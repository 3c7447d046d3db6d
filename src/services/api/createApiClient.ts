import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { CoreServices } from '../CoreServices';
import type { ErrorResponse } from '../generated';
import { ApiError } from './ApiError';

/** Every failed request rejects with an `ApiError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  getToken(): string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized(): void;
}

type RequestError = AxiosError<Partial<ErrorResponse> | null>;

const REQUEST_TIMEOUT_MS = 10_000;
/** A reverse proxy answers with these when it cannot reach the API. */
const GATEWAY_ERROR_STATUSES = [502, 503, 504];

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

function toApiError({ response, message }: RequestError): ApiError {
  if (!response) {
    return new ApiError('noConnection', null, message);
  }
  const { status, data } = response;
  const defaultErrorCode = GATEWAY_ERROR_STATUSES.includes(status)
    ? 'noConnection'
    : 'unknown';
  return new ApiError(
    data?.errorCode ?? defaultErrorCode,
    status,
    data?.message ?? message,
  );
}

export function createApiClient(
  services: Pick<CoreServices, 'apiUrl' | 'httpAdapter'>,
  { getToken, onUnauthorized }: ApiClientOptions,
): ApiClient {
  const client = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    const token = getToken();
    if (token !== null) {
      config.headers.Authorization ??= formatBearerHeader(token);
    }
    return config;
  });

  client.interceptors.response.use(undefined, (error: RequestError) => {
    const token = getToken();
    // A late response to a request of the previous session must not end the current one.
    const usedCurrentToken =
      token !== null &&
      error.config?.headers.Authorization === formatBearerHeader(token);
    if (error.response?.status === 401 && usedCurrentToken) {
      onUnauthorized();
    }
    throw toApiError(error);
  });

  return client;
}
