import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.ts';
import { getDatabaseUrl } from './databaseAdmin.ts';

export const TOOLS_PORT_OFFSET = 2;
export const SMTP_PORT_OFFSET = 3;

/** Parses `environment` with a development default for every required variable. */
export function parseDevConfig(
  environment: Record<string, string | undefined>,
): Config {
  const port = Number(environment.PORT ?? 3000);
  return parseConfig({
    DATABASE_URL: getDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${port}`,
    SIGNING_SECRET: 'development-only-signing-secret-0123456789',
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
    SMTP_URL: `smtp://127.0.0.1:${port + SMTP_PORT_OFFSET}`,
    MAIL_FROM: 'service@summitvalet.example',
    SMS_WEBHOOK_SECRET: 'development-only-webhook-secret-0123456789',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
