import { z } from 'zod';

const commaSeparatedListSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
});

const settingsSchema = databaseSettingsSchema.extend({
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']))
    .default('info'),
  CORS_ORIGINS: commaSeparatedListSchema,
  /** `true`, `false`, or the addresses and CIDR ranges of the reverse proxies. */
  TRUST_PROXY: z.union([z.stringbool(), commaSeparatedListSchema]).default(false),
  SIGNUP_LIMIT_PER_HOUR: z.coerce.number().int().positive().default(120),
  REQUEST_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
});

export type Settings = z.output<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** Injection token of the validated `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // A blank variable counts as unset, as it does in a shell.
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
