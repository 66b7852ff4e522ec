import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const storageConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATA_DIRECTORY: z.string().min(1).default('data'),
});

const serverConfigSchema = storageConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Reads the variables that command-line scripts need. Throws an error naming each invalid one. */
export function readStorageConfig(environment: NodeJS.ProcessEnv) {
  return parseEnvironment(storageConfigSchema, environment);
}

/** Reads the variables that the HTTP server needs. Throws an error naming each invalid one. */
export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}
