import { randomInt, timingSafeEqual } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@alpha-gal/api';
import { sql } from 'kysely';

import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { MailMessage } from '../../mailer.ts';
import { computeKeyedHash } from './keyed-hash.ts';
import { countRequest, type RateLimit, refundRequest } from './rate-limits.ts';

const MAX_ATTEMPT_COUNT = 5;

/** With the attempt limit, these allow at most 50 guesses a day at one account. */
const EMAIL_LIMITS: RateLimit[] = [
  { name: 'codes per email address per hour', maxCount: 5, windowMinutes: 60 },
  { name: 'codes per email address per day', maxCount: 10, windowMinutes: 24 * 60 },
];

/** Mails a new code, which replaces the previous one. It never reads `users`, so it cannot reveal an account. */
export async function sendSignInCode(
  dependencies: ServerDependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, clock, mailer, authSecret, clientLimits } = dependencies;
  await countRequest(
    dependencies,
    { name: 'codes per client per hour', maxCount: clientLimits.codeRequestsPerHour, windowMinutes: 60 },
    clientAddress,
  );
  for (const limit of EMAIL_LIMITS) await countRequest(dependencies, limit, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(composeMessage(email, code));
  } catch {
    // The code is not stored, so the refund gives no extra guesses.
    for (const limit of EMAIL_LIMITS) await refundRequest(dependencies, limit, email);
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message');
  }

  const row = {
    emailHash: computeKeyedHash(authSecret, email),
    codeHash: computeKeyedHash(authSecret, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.getCurrentDate().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/** Consumes the code of `email`, or refuses. Each step is one statement, so concurrent requests gain nothing. */
export async function redeemSignInCode(
  { database, clock, authSecret }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = computeKeyedHash(authSecret, email);
  const codeHash = computeKeyedHash(authSecret, email, code);
  const storedCode = await database
    .updateTable('signInCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', clock.getCurrentDate())
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (!storedCode) throw createExpiredCodeError();

  const { attemptCount } = storedCode;
  const isMatch = timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash));
  if (!isMatch && attemptCount < MAX_ATTEMPT_COUNT)
    throw new ApiError(400, 'code_incorrect', 'The code does not match');
  if (!isMatch || attemptCount > MAX_ATTEMPT_COUNT)
    throw new ApiError(
      400,
      'too_many_attempts',
      `A code allows ${MAX_ATTEMPT_COUNT} attempts; request a new one`,
    );

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createExpiredCodeError();
}

function createExpiredCodeError(): ApiError {
  return new ApiError(400, 'code_expired', 'The code has expired or was used; request a new one');
}

function composeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Alpha-Gal Safety code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once, and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. We will never ask you to share it.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}
