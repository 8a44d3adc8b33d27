import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  checkBrandColor,
  DARK_BACKGROUND_COLOR,
} from '../../domain/branding.ts';
import { MIN_CONTRAST_RATIO } from '../../domain/contrast.ts';
import { ApiError } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import { encodeLogo } from './logoImage.ts';
import * as queries from './queries.ts';
import type { BrandColors, Company, CompanySettings } from './schemas.ts';

function getLogoStorageKey(logoId: string): string {
  return `logos/${logoId}.png`;
}

export async function getCompany(
  { database }: Dependencies,
  companyId: string,
): Promise<Company> {
  const {
    id,
    name,
    logoId,
    primaryColor,
    accentColor,
    timezone,
    reportSendTime,
  } = await queries.selectCompany(database, companyId);
  const logoUrl = logoId && `/logos/${logoId}`;
  return {
    id,
    name,
    logoUrl,
    primaryColor,
    accentColor,
    timezone,
    reportSendTime,
  };
}

/** Returns a logo as a PNG, or null when it does not exist. */
export function readLogo(
  { mediaStore }: Dependencies,
  logoId: string,
): Promise<Buffer<ArrayBuffer> | null> {
  return mediaStore.get(getLogoStorageKey(logoId));
}

/** Returns the company's logo as a PNG, or null when it has none. */
export async function readCompanyLogo(
  dependencies: Dependencies,
  companyId: string,
): Promise<Buffer | null> {
  const { logoId } = await queries.selectCompany(
    dependencies.database,
    companyId,
  );
  return logoId ? readLogo(dependencies, logoId) : null;
}

/** Node accepts aliases that PostgreSQL may lack; a stored one would fail every query that uses it. */
export async function assertKnownTimezone(
  executor: Executor,
  timezone: string,
): Promise<void> {
  if (!(await queries.isKnownTimezone(executor, timezone))) {
    throw new ApiError(
      'invalid_request',
      `timezone: "${timezone}" is unknown to the database`,
    );
  }
}

/** Announces a committed change and returns the changed company. */
function publishCompany(
  dependencies: Dependencies,
  companyId: string,
): Promise<Company> {
  dependencies.eventBus.publish({ topic: 'company', companyId });
  return getCompany(dependencies, companyId);
}

export async function updateCompanySettings(
  dependencies: Dependencies,
  { companyId }: Actor,
  settings: CompanySettings,
): Promise<Company> {
  await assertKnownTimezone(dependencies.database, settings.timezone);
  await queries.updateCompany(dependencies.database, companyId, settings);
  return publishCompany(dependencies, companyId);
}

export async function updateBrandColors(
  dependencies: Dependencies,
  { companyId }: Actor,
  colors: BrandColors,
): Promise<Company> {
  const errorMessages = Object.entries(colors).flatMap(([field, color]) => {
    const { ratio, suggestedColor } = checkBrandColor(color);
    return suggestedColor
      ? `${field} ${color} has a contrast ratio of ${ratio}:1 against ${DARK_BACKGROUND_COLOR}, below the minimum of ${MIN_CONTRAST_RATIO}:1 (${suggestedColor} passes)`
      : [];
  });
  if (errorMessages.length > 0) {
    throw new ApiError('low_contrast', errorMessages.join('; '));
  }
  await queries.updateCompany(dependencies.database, companyId, colors);
  return publishCompany(dependencies, companyId);
}

async function replaceLogo(
  dependencies: Dependencies,
  companyId: string,
  logoId: string | null,
): Promise<Company> {
  const previousLogoId = await dependencies.database.transaction(
    async transaction => {
      const company = await queries.lockCompany(transaction, companyId);
      await queries.updateCompany(transaction, companyId, { logoId });
      return company.logoId;
    },
  );
  if (previousLogoId) {
    await dependencies.mediaStore.delete(getLogoStorageKey(previousLogoId));
  }
  return publishCompany(dependencies, companyId);
}

export async function storeLogo(
  dependencies: Dependencies,
  actor: Actor,
  content: Buffer,
): Promise<Company> {
  const logoId = randomUUID();
  await dependencies.mediaStore.put(
    getLogoStorageKey(logoId),
    await encodeLogo(content),
  );
  return replaceLogo(dependencies, actor.companyId, logoId);
}

export function removeLogo(
  dependencies: Dependencies,
  actor: Actor,
): Promise<Company> {
  return replaceLogo(dependencies, actor.companyId, null);
}
