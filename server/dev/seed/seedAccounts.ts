import { addDays } from 'date-fns';
import type { Executor } from '../../src/database/connection.ts';
import { invitations, users } from '../../src/database/schema/accounts.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { generateToken } from '../../src/features/auth/randomTokens.ts';
import type { SeededCompany } from './seedCompany.ts';

/** Adds an open invitation, an expired one and a deactivated porter. */
export async function seedAccounts(
  transaction: Executor,
  { id: companyId }: SeededCompany,
  now: Date,
): Promise<void> {
  await transaction.insert(invitations).values([
    {
      companyId,
      email: 'rosa@summitvalet.example',
      displayName: 'Rosa Jiménez',
      role: 'porter',
      language: 'es',
      expiresAt: addDays(now, 5),
    },
    {
      companyId,
      email: 'grant@stonegate.example',
      displayName: 'Grant Holloway',
      role: 'manager',
      expiresAt: addDays(now, -2),
    },
  ]);
  await transaction.insert(users).values({
    companyId,
    email: 'owen@summitvalet.example',
    displayName: 'Owen Pratt',
    role: 'porter',
    passwordHash: await hashPassword(generateToken()),
    deactivatedAt: addDays(now, -40),
  });
}
