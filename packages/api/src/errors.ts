import { z } from 'zod';

/** The body of every error response. `code` is stable; `message` is for programmers. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
