export {
  findUser,
  getUser,
  registerAuthentication,
  UNSUSPENDED_USER_REQUIRED,
  USER_OPTIONAL,
  USER_REQUIRED,
} from './authentication.ts';
export { getUserMediaDirectory } from './deletion.ts';
export { countRequest, type RateLimit } from './rate-limits.ts';
export { accountRoutes } from './routes.ts';
export type { AccountTables } from './tables.ts';
