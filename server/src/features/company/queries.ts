import { eq, sql } from 'drizzle-orm';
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

/** Locks the company row, which serializes changes to its people and its logo. */
export async function lockCompany(
  transaction: Executor,
  companyId: string,
): Promise<CompanyRow> {
  return getSingleRow(
    await transaction
      .select()
      .from(companies)
      .where(eq(companies.id, companyId))
      .for('no key update'),
  );
}

/** Returns the id of the new company. */
export async function insertCompany(
  executor: Executor,
  company: typeof companies.$inferInsert,
): Promise<string> {
  return getSingleRow(
    await executor.insert(companies).values(company).returning(),
  ).id;
}

export async function updateCompany(
  executor: Executor,
  companyId: string,
  values: Partial<CompanyRow>,
): Promise<void> {
  await executor
    .update(companies)
    .set(values)
    .where(eq(companies.id, companyId));
}

export async function isKnownTimezone(
  executor: Executor,
  timezone: string,
): Promise<boolean> {
  const { rows } = await executor.execute(
    sql`select from pg_timezone_names where name = ${timezone}`,
  );
  return rows.length > 0;
}
