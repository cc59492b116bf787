import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { storeEnvironmentSchema } from './features/purchases/index.ts';

/** Each worker opens up to 10 of PostgreSQL's default 100 connections. */
const MAX_DEFAULT_WORKER_COUNT = 3;
const MIN_SECRET_LENGTH = 32;

const serverEnvironmentSchema = storeEnvironmentSchema.extend({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user@host:5432/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  WORKER_COUNT: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host:465' }),
  MAIL_FROM: z
    .string({ error: 'must be a sender such as Alpha-Gal Safety <hello@example.com>' })
    .includes('@'),
  AUTH_SECRET: z
    .string({ error: `must be at least ${MIN_SECRET_LENGTH} random characters; try openssl rand -hex 32` })
    .min(MIN_SECRET_LENGTH),
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
  CONTACT_EMAIL: z.email({ error: 'must be the address at which users reach the curators' }).optional(),
  TRUSTED_PROXIES: z.string().optional(),
  CLIENT_WRITES_PER_MINUTE: z.coerce.number().int().positive().default(600),
  CLIENT_CODE_REQUESTS_PER_HOUR: z.coerce.number().int().positive().default(30),
});

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

export function parseServerEnvironment(variables: NodeJS.ProcessEnv): ServerEnvironment {
  const result = serverEnvironmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
