import type { ErrorResponse, User } from '../../src/services/generated';

export interface HttpRequest<Body = unknown> {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  token: string | null;
  body: Body;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
}

export interface RouteRequest<Body> extends HttpRequest<Body> {
  /** The values of the route's `:name` segments. */
  params: Record<string, string | undefined>;
}

export type PublicRouteHandler<Body> = (
  request: RouteRequest<Body>,
) => HttpResponse;

export type RouteHandler<Body> = (
  request: RouteRequest<Body> & { user: User },
) => HttpResponse;

export function buildErrorResponse(
  status: number,
  errorCode: string,
): HttpResponse {
  const body: ErrorResponse = { errorCode, message: errorCode };
  return { status, body };
}
