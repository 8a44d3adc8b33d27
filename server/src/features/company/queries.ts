import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { companies } from '../../database/schema/accounts.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';

export type CompanyRow = typeof companies.$inferSelect;

export async function selectCompany(
  executor: Executor,
  companyId: string,
): Promise<CompanyRow> {
  return getSingleRow(
    await executor.select().from(companies).where(eq(companies.id, companyId)),
  );
}
