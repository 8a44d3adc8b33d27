import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
    MEDIA_DIRECTORY: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    signingSecret: environment.SIGNING_SECRET,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    logLevel: environment.LOG_LEVEL,
  }));

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
