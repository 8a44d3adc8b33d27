import type { Dependencies } from '../../dependencies.ts';
import { formatShortName } from '../../domain/names.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import { requireFound } from '../../errors.ts';
import { formatDateTimeWithZone } from '../../formatting/dates.ts';
import {
  formatUnitLocation,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import { getUnitPath } from '../../portal/paths.ts';
import { findCompanyPickup } from '../archive/pickupQueries.ts';
import { readPhoto } from '../media/service.ts';
import * as queries from './queries.ts';

/** Sends the closing photo to the requester, unless the visit has reopened or the requester has lost access. */
export async function sendReturnVisitMail(
  dependencies: Dependencies,
  { returnVisitId }: { returnVisitId: string },
): Promise<void> {
  const { database, clock, config } = dependencies;
  const visit = await queries.findReturnVisit(database, returnVisitId);
  const requester =
    visit &&
    (await queries.findRequesterWithAccess(database, visit, clock.now()));
  if (!visit?.pickupId || !requester) {
    return;
  }
  const { pickup, porterName } = requireFound(
    await findCompanyPickup(database, requester.companyId, visit.pickupId),
    `pickup ${visit.pickupId}`,
  );
  const thumbnail =
    pickup.photoKey &&
    (await readPhoto(dependencies, pickup.photoKey, 'thumbnail'));
  const unitLocation = formatUnitLocation({
    buildingLabel: visit.buildingLabel,
    number: visit.unitNumber,
  });
  await sendBrandedMail(dependencies, requester.companyId, {
    to: requester.email,
    subject: `${visit.propertyName}: return visit to Unit ${visit.unitNumber} is done`,
    heading: 'Return visit done',
    subheading: `${visit.propertyName} · ${unitLocation}`,
    paragraphs: [
      pickup.status === 'collected'
        ? 'The porter went back and collected the trash.'
        : 'The porter went back and found nothing to collect.',
      `You wrote: ${visit.note}`,
    ],
    photos: thumbnail ? [{ content: thumbnail, caption: unitLocation }] : [],
    details: [
      { label: 'Result', value: PICKUP_STATUS_LABELS[pickup.status] },
      {
        label: 'Photo taken',
        value: formatDateTimeWithZone(pickup.capturedAt, visit.timezone),
      },
      { label: 'Porter', value: formatShortName(porterName) },
    ],
    button: {
      label: 'View the unit’s history',
      url: config.publicUrl + getUnitPath(visit.unitId),
    },
    footnote: 'You get this email because you reported a missed pickup.',
  });
}
