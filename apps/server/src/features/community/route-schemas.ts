import { z } from 'zod';

import { UNSUSPENDED_USER_REQUIRED, USER_REQUIRED } from '../accounts/index.ts';

export const idParamsSchema = z.object({ id: z.uuid() });

/** A signed-in user's change to the resource `:id`, which answers 204. */
export const CHANGE_SCHEMA = {
  security: USER_REQUIRED,
  params: idParamsSchema,
  response: { 204: z.undefined() },
};

/** Like `CHANGE_SCHEMA`, for a change that a suspended user may not make. */
export const CONTRIBUTION_SCHEMA = { ...CHANGE_SCHEMA, security: UNSUSPENDED_USER_REQUIRED };
