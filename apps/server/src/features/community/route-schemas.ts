import { NO_CONTENT, uuidParamsSchema } from '../../http/route-schemas.ts';
import { UNSUSPENDED_USER_REQUIRED, USER_REQUIRED } from '../accounts/index.ts';

/** A signed-in user's change to the resource `:id`, which answers 204. */
export const CHANGE_SCHEMA = {
  security: USER_REQUIRED,
  params: uuidParamsSchema,
  response: NO_CONTENT,
};

/** Like `CHANGE_SCHEMA`, for a change that a suspended user may not make. */
export const CONTRIBUTION_SCHEMA = { ...CHANGE_SCHEMA, security: UNSUSPENDED_USER_REQUIRED };
