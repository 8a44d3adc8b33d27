import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';

export async function insertProperty(
  executor: Executor,
  values: typeof properties.$inferInsert,
): Promise<PropertyRow> {
  return getSingleRow(
    await executor.insert(properties).values(values).returning(),
  );
}

export async function lockProperty(
  transaction: Executor,
  propertyId: string,
): Promise<PropertyRow | undefined> {
  const [property] = await transaction
    .select()
    .from(properties)
    .where(eq(properties.id, propertyId))
    .for('no key update');
  return property;
}

export async function updateProperty(
  executor: Executor,
  propertyId: string,
  changes: Partial<PropertyRow>,
): Promise<void> {
  if (Object.keys(changes).length > 0) {
    await executor
      .update(properties)
      .set(changes)
      .where(eq(properties.id, propertyId));
  }
}

export async function deleteProperty(
  executor: Executor,
  propertyId: string,
): Promise<void> {
  await executor.delete(properties).where(eq(properties.id, propertyId));
}
