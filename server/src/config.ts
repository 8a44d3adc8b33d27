import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
    PROCESS_ROLE: z.enum(['all', 'web', 'worker']).default('all'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_GATEWAY_TOKEN: z.string().min(1).optional(),
    SMS_WEBHOOK_SECRET: z.string().min(MIN_SECRET_LENGTH).optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(
    environment =>
      !environment.SMS_GATEWAY_URL || environment.SMS_WEBHOOK_SECRET,
    {
      path: ['SMS_WEBHOOK_SECRET'],
      error: 'required with SMS_GATEWAY_URL, so that STOP can be received',
    },
  )
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    signingSecret: environment.SIGNING_SECRET,
    processRole: environment.PROCESS_ROLE,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    smsGateway: environment.SMS_GATEWAY_URL
      ? {
          url: environment.SMS_GATEWAY_URL,
          token: environment.SMS_GATEWAY_TOKEN,
        }
      : null,
    smsWebhookSecret: environment.SMS_WEBHOOK_SECRET,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    logLevel: environment.LOG_LEVEL,
  }));

const diskConfigSchema = z
  .object({
    MEDIA_DIRECTORY: z.string('required unless S3_BUCKET_URL is set').min(1),
  })
  .transform(environment => ({ directory: environment.MEDIA_DIRECTORY }));

const s3ConfigSchema = z
  .object({
    S3_BUCKET_URL: z.url({ protocol: /^https?$/ }),
    S3_REGION: z.string().min(1).default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().min(1),
    S3_SECRET_ACCESS_KEY: z.string().min(1),
  })
  .transform(environment => ({
    bucketUrl: environment.S3_BUCKET_URL,
    region: environment.S3_REGION,
    accessKeyId: environment.S3_ACCESS_KEY_ID,
    secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
  }));

export type Config = z.infer<typeof configSchema> & {
  media: z.infer<typeof diskConfigSchema | typeof s3ConfigSchema>;
};

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const mediaSchema = environment.S3_BUCKET_URL
    ? s3ConfigSchema
    : diskConfigSchema;
  const config = configSchema.safeParse(environment);
  const media = mediaSchema.safeParse(environment);
  if (!config.success || !media.success) {
    const issues = [config, media].flatMap(({ error }) => error?.issues ?? []);
    throw new Error(
      `invalid environment variables:\n${z.prettifyError({ issues })}`,
    );
  }
  return { ...config.data, media: media.data };
}
