import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 40;
/** An account's name until its user chooses one; never derived from the email address. */
export const DEFAULT_DISPLAY_NAME = 'New member';

const MAX_EMAIL_LENGTH = 254;
/** Control characters, line separators, and the marks that reverse the direction of neighbouring text. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .regex(/@.+\.[^.]{2,}$/, 'must end in a domain such as example.com');

/** The messages are shown to users. */
export const displayNameSchema = z
  .string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`)
  .refine((name) => /[\p{L}\p{N}]/u.test(name), 'Enter a name with at least one letter or number.')
  .refine((name) => !CONTROL_CHARACTER_PATTERN.test(name), 'Use one line of ordinary text.');

export const requestCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`),
});

/** What anyone may see of an account. */
export const publicUserSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  createdAt: z.iso.datetime(),
});

/** What only the account's own user sees. */
export const userSchema = publicUserSchema.extend({
  email: z.string(),
  isPremium: z.boolean(),
  premiumUntil: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** Strict, so that an attempt to set `isPremium` is refused rather than ignored. */
export const updateUserRequestSchema = z.strictObject({ displayName: displayNameSchema });

export const sessionResponseSchema = z.object({ user: userSchema });

export const verifyCodeResponseSchema = z.object({ token: z.string(), user: userSchema });
export type VerifyCodeResponse = z.infer<typeof verifyCodeResponseSchema>;
