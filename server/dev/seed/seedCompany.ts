import type { Executor } from '../../src/database/connection.ts';
import { companies, users } from '../../src/database/schema/accounts.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import type { Role } from '../../src/domain/roles.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import accounts from '../accounts.json' with { type: 'json' };

const PEOPLE: { role: Role; displayName: string; email: string }[] = [
  {
    role: 'admin',
    displayName: 'Alex Rivera',
    email: 'alex@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Luis Ortega',
    email: 'luis@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Dana Reyes',
    email: 'dana@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Sam Kowalski',
    email: 'sam@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Tess Whitfield',
    email: 'tess@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Marcus Bell',
    email: 'marcus@summitvalet.example',
  },
  {
    role: 'porter',
    displayName: 'Nia Okafor',
    email: 'nia@summitvalet.example',
  },
  {
    role: 'manager',
    displayName: 'Morgan Lee',
    email: 'morgan@aldercreek.example',
  },
  {
    role: 'manager',
    displayName: 'Priya Raman',
    email: 'priya@harborpoint.example',
  },
  {
    role: 'manager',
    displayName: 'Thủy Nguyễn',
    email: 'thuy@trinityliving.example',
  },
];

export interface SeededCompany {
  id: string;
  timezone: string;
  getUserId(email: string): string;
}

/** Every user gets the password that accounts.json lists for their role. */
export async function seedCompany(
  transaction: Executor,
): Promise<SeededCompany> {
  const company = getSingleRow(
    await transaction
      .insert(companies)
      .values({ name: 'Summit Valet', timezone: 'America/Chicago' })
      .returning(),
  );
  const newUsers = await Promise.all(
    PEOPLE.map(async person => {
      const { password } = getSingleRow(
        accounts.filter(account => account.role === person.role),
      );
      return {
        ...person,
        companyId: company.id,
        passwordHash: await hashPassword(password),
      };
    }),
  );
  const userRows = await transaction.insert(users).values(newUsers).returning();
  return {
    ...company,
    getUserId: email =>
      getSingleRow(userRows.filter(user => user.email === email)).id,
  };
}
