import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  or,
  sql,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { residentContacts } from '../../database/schema/residents.ts';
import { containsText, getSingleRow } from '../../database/sqlHelpers.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import type { SortKey } from './schemas.ts';

type ContactRow = typeof residentContacts.$inferSelect;

const PHONE_SEARCH_PATTERN = /^[^\p{Letter}]*$/u;

/** The query must select from `resident_contacts`. */
export const isOptedOut = sql<boolean>`exists (
  select from sms_preferences
  where sms_preferences.phone_e164 = resident_contacts.phone_e164 and sms_preferences.opted_out
)`;

export async function findPropertyByQrToken(
  executor: Executor,
  qrToken: string,
): Promise<PropertyRow | undefined> {
  const [property] = await executor
    .select()
    .from(properties)
    .where(and(eq(properties.qrToken, qrToken), isNull(properties.archivedAt)));
  return property;
}

export async function replaceQrToken(
  executor: Executor,
  propertyId: string,
): Promise<void> {
  await executor
    .update(properties)
    .set({ qrToken: sql`default` })
    .where(eq(properties.id, propertyId));
}

/** Returns the new contact's id, or undefined when the number is already registered at the property. */
export async function insertContact(
  executor: Executor,
  contact: Omit<ContactRow, 'id'>,
): Promise<string | undefined> {
  const [row] = await executor
    .insert(residentContacts)
    .values(contact)
    .onConflictDoNothing()
    .returning({ id: residentContacts.id });
  return row?.id;
}

/** Leaves the record of the first consent as it is. */
export async function updateUnitAndLanguage(
  executor: Executor,
  { propertyId, phoneE164, unitNumber, language }: Omit<ContactRow, 'id'>,
): Promise<void> {
  await executor
    .update(residentContacts)
    .set({ unitNumber, language })
    .where(
      and(
        eq(residentContacts.phoneE164, phoneE164),
        eq(residentContacts.propertyId, propertyId),
      ),
    );
}

/** Returns the number's contact at each property, newest first. */
export function selectContactsByPhone(
  executor: Executor,
  phoneE164: string,
): Promise<ContactRow[]> {
  return executor
    .select()
    .from(residentContacts)
    .where(eq(residentContacts.phoneE164, phoneE164))
    .orderBy(desc(residentContacts.consentAt));
}

/** Returns the deleted contact, or undefined when the company has no such contact. */
export async function deleteContact(
  executor: Executor,
  companyId: string,
  contactId: string,
): Promise<ContactRow | undefined> {
  const companyPropertyIds = executor
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.companyId, companyId));
  const [contact] = await executor
    .delete(residentContacts)
    .where(
      and(
        eq(residentContacts.id, contactId),
        inArray(residentContacts.propertyId, companyPropertyIds),
      ),
    )
    .returning();
  return contact;
}

export async function countContacts(
  executor: Executor,
  propertyId: string,
): Promise<{ subscribedCount: number; optedOutCount: number }> {
  return getSingleRow(
    await executor
      .select({
        subscribedCount: count(sql`case when not ${isOptedOut} then 1 end`),
        optedOutCount: count(sql`case when ${isOptedOut} then 1 end`),
      })
      .from(residentContacts)
      .where(eq(residentContacts.propertyId, propertyId)),
  );
}

function matchesSearch(search: string) {
  const digits = search.replace(/\D/g, '');
  return or(
    containsText(residentContacts.unitNumber, search),
    digits && PHONE_SEARCH_PATTERN.test(search)
      ? containsText(residentContacts.phoneE164, digits)
      : undefined,
  );
}

export function selectContacts(
  executor: Executor,
  {
    propertyId,
    search,
    after,
    limit,
  }: { propertyId: string; search?: string; after?: SortKey; limit: number },
): Promise<(ContactRow & { optedOut: boolean })[]> {
  return executor
    .select({ ...getTableColumns(residentContacts), optedOut: isOptedOut })
    .from(residentContacts)
    .where(
      and(
        eq(residentContacts.propertyId, propertyId),
        search ? matchesSearch(search) : undefined,
        after &&
          sql`(${residentContacts.consentAt}, ${residentContacts.id}) < (${after.time}, ${after.id})`,
      ),
    )
    .orderBy(desc(residentContacts.consentAt), desc(residentContacts.id))
    .limit(limit);
}
