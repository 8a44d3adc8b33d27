import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/languages.ts';
import { idSchema } from '../../http/schemas.ts';
import type { Company } from '../company/schemas.ts';
import { getCompany } from '../company/service.ts';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.ts';
import * as queries from './contactQueries.ts';
import { queueDirectMessage } from './outboxService.ts';
import type { RegistrationForm } from './schemas.ts';
import { SMS_WORDING } from './wording.ts';

/** Neighbors may share one address, as on a lobby's Wi-Fi. */
export const ADDRESS_RATE_LIMIT: RateLimit = {
  name: 'resident_registration_address',
  maxCount: 20,
  windowMinutes: 60,
};

/** Bounds the confirmations that one leaked code can cause. */
const TOKEN_RATE_LIMIT: RateLimit = {
  name: 'resident_registration_token',
  maxCount: 500,
  windowMinutes: 60,
};

export interface RegistrationTarget {
  qrToken: string;
  propertyId: string;
  propertyName: string;
  company: Company;
  isSmsConfigured: boolean;
}

/** Returns null when `qrToken` is unknown or rotated, or its property is archived. */
export async function findRegistrationTarget(
  dependencies: Dependencies,
  qrToken: string,
): Promise<RegistrationTarget | null> {
  const property =
    idSchema.safeParse(qrToken).success &&
    (await queries.findPropertyByQrToken(dependencies.database, qrToken));
  if (!property) {
    return null;
  }
  return {
    qrToken: property.qrToken,
    propertyId: property.id,
    propertyName: property.name,
    company: await getCompany(dependencies, property.companyId),
    isSmsConfigured: dependencies.smsGateway !== null,
  };
}

/** Stores a contact. The caller cannot tell whether the number was already registered or has opted out. */
export async function registerResident(
  dependencies: Dependencies,
  { qrToken, propertyId, company, isSmsConfigured }: RegistrationTarget,
  { unitNumber, phone, language }: RegistrationForm & { language: Language },
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(dependencies, {
    limit: ADDRESS_RATE_LIMIT,
    key: `${propertyId} ${clientAddress}`,
  });
  await consumeRateLimit(dependencies, {
    limit: TOKEN_RATE_LIMIT,
    key: qrToken,
  });

  const now = dependencies.clock.now();
  const contact = {
    propertyId,
    unitNumber,
    phoneE164: phone,
    language,
    consentAt: now,
    consentText: SMS_WORDING[language].formatConsent(company.name),
  };
  await dependencies.database.transaction(async transaction => {
    const contactId = await queries.insertContact(transaction, contact);
    if (!contactId) {
      await queries.updateUnitAndLanguage(transaction, contact);
    } else if (isSmsConfigured) {
      await queueDirectMessage(
        transaction,
        { kind: 'confirmation', contactId },
        now,
      );
    }
  });
  dependencies.eventBus.publish({ topic: 'residents', propertyId });
}
