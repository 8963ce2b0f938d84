import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// origin' })
  .transform((url) => new URL(url).origin);

const trustProxySchema = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }),
    createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
  ],
  'must be true, false or a list of IP addresses and CIDR ranges',
);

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
  CORS_ORIGINS: createListSchema(originSchema).default([]),
  TRUST_PROXY: trustProxySchema.default(false),
  SIGNUP_LIMIT_PER_HOUR: z.coerce.number().int().positive().default(120),
  REQUEST_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
});

export type Settings = z.output<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** Injection token of the validated `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // A blank variable counts as unset.
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${variables[name] ? message : 'is not set'}`;
  });
  throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
