export { findOrCreateUser, SIGN_IN_CODE } from './authRoutes';
export type { SeedEntities } from './Database';
export { buildErrorResponse } from './http';
export type { HttpRequest, HttpResponse } from './http';
export { InMemoryServer } from './InMemoryServer';
