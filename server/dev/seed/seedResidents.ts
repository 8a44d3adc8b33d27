import { subHours } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../src/database/connection.ts';
import { companies } from '../../src/database/schema/accounts.ts';
import {
  buildings,
  properties,
  units,
} from '../../src/database/schema/properties.ts';
import {
  residentContacts,
  smsPreferences,
} from '../../src/database/schema/residents.ts';
import type { Language } from '../../src/domain/languages.ts';
import { SMS_WORDING } from '../../src/features/residents/wording.ts';

/** 555-0100 through 555-0199 are reserved for fiction in every area code. */
const PHONE_PREFIX = '+146955501';
const CONTACT_COUNT = 100;

/** Registers residents of random units; every fourth in Spanish, and every seventh has opted out. */
export async function seedResidents(
  transaction: Executor,
  now: Date,
): Promise<void> {
  const sampledUnits = await transaction
    .select({
      propertyId: properties.id,
      unitNumber: sql<string>`${buildings.label} || '-' || ${units.number}`,
      companyName: companies.name,
    })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .innerJoin(properties, eq(properties.id, buildings.propertyId))
    .innerJoin(companies, eq(companies.id, properties.companyId))
    .orderBy(
      sql`md5(${properties.name} || ${buildings.label} || ${units.number})`,
    )
    .limit(CONTACT_COUNT);
  const contacts = sampledUnits.map(({ companyName, ...unit }, index) => {
    const language: Language = index % 4 === 3 ? 'es' : 'en';
    return {
      ...unit,
      phoneE164: PHONE_PREFIX + String(index).padStart(2, '0'),
      language,
      consentAt: subHours(now, 3 + index * 6),
      consentText: SMS_WORDING[language].formatConsent(companyName),
    };
  });
  await transaction.insert(residentContacts).values(contacts);
  await transaction.insert(smsPreferences).values(
    contacts
      .filter((_, index) => index % 7 === 2)
      .map(({ phoneE164 }) => ({
        phoneE164,
        optedOut: true,
        changedAt: subHours(now, 1),
      })),
  );
}
