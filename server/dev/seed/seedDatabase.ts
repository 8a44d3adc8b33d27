import { companies } from '../../src/database/schema/accounts.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import propertyDefinitions from './properties.json' with { type: 'json' };
import { seedAccounts } from './seedAccounts.ts';
import { seedCompany } from './seedCompany.ts';
import { seedIssues } from './seedIssues.ts';
import { seedMessages } from './seedMessages.ts';
import { seedOperations } from './seedOperations.ts';
import { seedProperty } from './seedProperty.ts';
import { seedReports } from './seedReports.ts';
import { seedResidents } from './seedResidents.ts';
import { seedServices } from './seedServices.ts';

/** Fills an empty database with a sample company. Does nothing when a company exists. */
export async function seedDatabase({
  database,
  mediaStore,
  clock,
}: Dependencies): Promise<void> {
  if ((await database.$count(companies)) > 0) {
    return;
  }
  const now = clock.now();
  await database.transaction(async transaction => {
    await transaction.execute('select setseed(0.5)');
    const company = await seedCompany(transaction);
    await seedAccounts(transaction, company, now);
    for (const definition of propertyDefinitions) {
      const id = await seedProperty(transaction, company, definition, now);
      await seedServices(transaction, company, { ...definition, id }, now);
    }
    await seedOperations(transaction, company, now);
    await seedIssues(transaction, mediaStore, company);
    await seedMessages(transaction, company, now);
    await seedResidents(transaction, now);
    await seedReports(transaction, now);
  });
  // `skip_locked`: a session in another database can hold a lock on the shared catalogs.
  await database.execute('analyze (skip_locked)');
}
