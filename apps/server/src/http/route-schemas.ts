import { z } from 'zod';

export const uuidParamsSchema = z.object({ id: z.uuid() });

/** The `response` of a route that answers 204. */
export const NO_CONTENT = { 204: z.undefined() };
