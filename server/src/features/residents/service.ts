import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { loadPdfBranding } from '../../pdf/branding.ts';
import { getPdfFileName } from '../../domain/fileNames.ts';
import type { PdfFile } from '../../pdf/pdfResponse.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import * as queries from './contactQueries.ts';
import { formatPhoneNumber } from './phoneNumbers.ts';
import { buildPoster } from './poster.ts';
import { findQuietHoursEnd } from './quietHours.ts';
import {
  sortKeySchema,
  type Contact,
  type ContactQuery,
  type ResidentSummary,
} from './schemas.ts';

function getRegistrationUrl({ publicUrl }: Config, qrToken: string): string {
  return `${publicUrl}/r/${qrToken}`;
}

export async function getResidentSummary(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<ResidentSummary> {
  const { config, clock, database, smsGateway } = dependencies;
  const property = await getAccessibleProperty(dependencies, actor, propertyId);
  return {
    propertyName: property.name,
    isArchived: property.archivedAt !== null,
    registrationUrl: getRegistrationUrl(config, property.qrToken),
    isSmsConfigured: smsGateway !== null,
    isQuietHours: findQuietHoursEnd(clock.now(), property.timezone) !== null,
    ...(await queries.countContacts(database, propertyId)),
  };
}

export async function rotateQrToken(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<ResidentSummary> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  await queries.replaceQrToken(dependencies.database, propertyId);
  dependencies.eventBus.publish({ topic: 'residents', propertyId });
  return getResidentSummary(dependencies, actor, propertyId);
}

export async function renderPoster(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<PdfFile> {
  const property = await getAccessibleProperty(dependencies, actor, propertyId);
  const definition = await buildPoster({
    branding: await loadPdfBranding(dependencies, property.companyId),
    propertyName: property.name,
    registrationUrl: getRegistrationUrl(dependencies.config, property.qrToken),
  });
  return {
    fileName: getPdfFileName(`${property.name} poster`),
    content: await renderPdf(definition),
  };
}

export async function listContacts(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  { search, cursor, limit }: ContactQuery,
): Promise<Page<Contact>> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  const rows = await queries.selectContacts(dependencies.database, {
    propertyId,
    search,
    after: decodeCursor(cursor, sortKeySchema),
    limit: limit + 1,
  });
  const contacts = rows.map(row => ({
    ...row,
    formattedPhone: formatPhoneNumber(row.phoneE164),
  }));
  return buildPage(contacts, limit, ({ consentAt, id }) => ({
    time: consentAt,
    id,
  }));
}

/** The number's opt-out, if it has one, stays in force. */
export async function removeContact(
  dependencies: Dependencies,
  actor: Actor,
  contactId: string,
): Promise<void> {
  const { database, eventBus } = dependencies;
  const { propertyId } = requireFound(
    await queries.deleteContact(database, actor.companyId, contactId),
    `resident contact ${contactId}`,
  );
  eventBus.publish({ topic: 'residents', propertyId });
}
