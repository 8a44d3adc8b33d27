import type { Dependencies } from '../../dependencies.ts';
import {
  encodeDataUrl,
  loadPdfBranding,
  type PdfBranding,
} from '../../pdf/branding.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import {
  selectOverviewShifts,
  selectPropertyServices,
  selectPropertyShifts,
  type ServiceRow,
} from '../dashboard/queries.ts';
import type { OverviewShift } from '../dashboard/schemas.ts';
import type { IssueRow } from '../issues/queries.ts';
import { listServiceDateIssues } from '../issues/service.ts';
import { readPhoto } from '../media/service.ts';
import type { PropertyProgress } from '../progress/schemas.ts';
import { loadProgress } from '../progress/service.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import {
  selectUncollectedUnits,
  type UncollectedUnit,
} from './contentQueries.ts';
import { findLatestReport, type ReportRow } from './queries.ts';

const CONCURRENT_PHOTO_COUNT = 4;

export interface ReportOptions {
  property: PropertyRow;
  serviceDate: string;
  /** Set on a retry, so that one damaged photo cannot block the report. */
  omitsUnreadablePhotos?: boolean;
}

interface ServiceRecords {
  progress: PropertyProgress;
  services: ServiceRow[];
  shifts: OverviewShift[];
  /** True when a service that is not cancelled has a shift. */
  isServiced: boolean;
  uncollectedUnits: UncollectedUnit[];
  /** The revision that this one corrects. */
  previousReport: ReportRow | undefined;
}

/** Everything that a report's PDF shows. */
export interface ReportContent extends ServiceRecords {
  property: PropertyRow;
  branding: PdfBranding;
  issues: IssueRow[];
  /** Data URLs by `photoKey`. A photo that no longer exists has no entry. */
  thumbnails: Record<string, string>;
  portalUrl: string;
  generatedAt: Date;
}

export function getServiceDateUrl(
  { config }: Dependencies,
  { propertyId, serviceDate }: PropertyDate,
): string {
  return `${config.publicUrl}/portal/properties/${propertyId}?date=${serviceDate}`;
}

/** Reads one database snapshot, so that the unit lists match the totals while pickups arrive. */
function loadServiceRecords(
  { database }: Dependencies,
  propertyDate: PropertyDate,
): Promise<ServiceRecords> {
  return database.transaction(
    async transaction => {
      const progress = await loadProgress(transaction, propertyDate);
      const buildingIds = progress.buildings.map(building => building.id);
      const services = await selectPropertyServices(transaction, [
        propertyDate,
      ]);
      const serviceShifts = await selectPropertyShifts(transaction, [
        propertyDate,
      ]);
      return {
        progress,
        services,
        isServiced: services.some(
          ({ id, isCancelled }) =>
            !isCancelled &&
            serviceShifts.some(shift => shift.scheduledServiceId === id),
        ),
        shifts: await selectOverviewShifts(transaction, propertyDate),
        uncollectedUnits: await selectUncollectedUnits(
          transaction,
          propertyDate,
          buildingIds,
        ),
        previousReport: await findLatestReport(transaction, propertyDate),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function loadThumbnails(
  dependencies: Dependencies,
  photoKeys: string[],
  { omitsUnreadablePhotos }: ReportOptions,
): Promise<ReportContent['thumbnails']> {
  const thumbnails: ReportContent['thumbnails'] = {};

  async function loadThumbnail(photoKey: string): Promise<void> {
    try {
      const jpeg = await readPhoto(dependencies, photoKey, 'thumbnail');
      if (jpeg) {
        thumbnails[photoKey] = encodeDataUrl('image/jpeg', jpeg);
      }
    } catch (error) {
      if (!omitsUnreadablePhotos) {
        throw error;
      }
      dependencies.logger.warn({ error, photoKey }, 'reading a photo failed');
    }
  }

  for (
    let index = 0;
    index < photoKeys.length;
    index += CONCURRENT_PHOTO_COUNT
  ) {
    await Promise.all(
      photoKeys.slice(index, index + CONCURRENT_PHOTO_COUNT).map(loadThumbnail),
    );
  }
  return thumbnails;
}

export async function loadReportContent(
  dependencies: Dependencies,
  options: ReportOptions,
): Promise<ReportContent> {
  const { property, serviceDate } = options;
  const propertyDate = { propertyId: property.id, serviceDate };
  const records = await loadServiceRecords(dependencies, propertyDate);
  const issues = await listServiceDateIssues(dependencies, propertyDate);
  const photoKeys = [
    ...issues.flatMap(issue => issue.photoKeys),
    ...records.uncollectedUnits.flatMap(unit => unit.photoKey ?? []),
  ];
  return {
    ...records,
    property,
    issues,
    branding: await loadPdfBranding(dependencies, property.companyId),
    thumbnails: await loadThumbnails(dependencies, photoKeys, options),
    portalUrl: getServiceDateUrl(dependencies, propertyDate),
    generatedAt: dependencies.clock.now(),
  };
}
