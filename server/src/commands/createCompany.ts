import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig } from '../config.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { INVITATION_LIFETIME_DAYS } from '../domain/accounts.ts';
import { createCompanyWithInvitation } from '../features/invitations/service.ts';
import { emailSchema, nameSchema, timezoneSchema } from '../http/schemas.ts';
import { parseInput } from '../http/validation.ts';
import { unwrapQueryError } from '../logger.ts';

const USAGE =
  'usage: npm run create-company -- --name <company name> --timezone <IANA time zone> --admin-name <name> --admin-email <email>';

const optionsSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      timezone: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
    },
  });
  return parseInput(optionsSchema, values);
}

async function createCompany(): Promise<void> {
  const {
    'admin-name': displayName,
    'admin-email': email,
    ...company
  } = parseOptions();
  const dependencies = await createDependencies(parseConfig(process.env));
  try {
    const { url } = await createCompanyWithInvitation(dependencies, company, {
      displayName,
      email,
    });
    process.stdout.write(
      `Created ${company.name}. Send this invitation to ${email}. It works once, within ${INVITATION_LIFETIME_DAYS} days:\n${url}\n`,
    );
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await createCompany();
} catch (error) {
  const cause = unwrapQueryError(error);
  process.stderr.write(
    `${cause instanceof Error && cause.message ? cause.message : String(cause)}\n${USAGE}\n`,
  );
  process.exitCode = 1;
}
