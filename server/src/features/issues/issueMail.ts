import type { Dependencies } from '../../dependencies.ts';
import { formatShortName } from '../../domain/names.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import type { MailContent } from '../../emails/mailContent.ts';
import {
  formatDateTimeWithZone,
  formatServiceDate,
} from '../../formatting/dates.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
  formatViolationCount,
} from '../../formatting/labels.ts';
import { selectUser } from '../auth/queries.ts';
import { readPhoto } from '../media/service.ts';
import type { IssueDelivery } from './deliveryQueries.ts';
import type { IssueRow } from './queries.ts';
import { getIssueUrl } from './service.ts';

/** Omits a photo that cannot be read, so that it does not hold back the notice. */
async function readThumbnails(
  dependencies: Dependencies,
  photoKeys: string[],
): Promise<MailContent['photos']> {
  const thumbnails = await Promise.all(
    photoKeys.map(photoKey =>
      readPhoto(dependencies, photoKey, 'thumbnail').catch((error: unknown) => {
        dependencies.logger.warn({ error, photoKey }, 'reading a photo failed');
        return null;
      }),
    ),
  );
  return thumbnails
    .filter(content => content !== null)
    .map((content, index) => ({ content, caption: `Photo ${index + 1}` }));
}

function listDetails(issue: IssueRow): MailContent['details'] {
  const details = [
    {
      label: 'Reported',
      value: formatDateTimeWithZone(issue.createdAt, issue.timezone),
    },
    { label: 'Porter', value: formatShortName(issue.reporterName) },
  ];
  if (issue.violationCount !== null) {
    details.push({
      label: 'Unit history',
      value: formatViolationCount(issue.violationCount),
    });
  }
  return details;
}

export async function sendIssueMail(
  dependencies: Dependencies,
  delivery: IssueDelivery,
  issue: IssueRow,
): Promise<void> {
  const { propertyId, propertyName, serviceDate, unit } = issue;
  const manager = await selectUser(dependencies.database, delivery.managerId);
  const { hostname } = new URL(dependencies.config.publicUrl);
  await sendBrandedMail(dependencies, manager.companyId, {
    to: manager.email,
    // Mail clients form a thread only when both the subject and the reference are equal.
    subject: `${propertyName}: issues on ${formatServiceDate(serviceDate)}`,
    references: `<issues.${propertyId}.${serviceDate}@${hostname}>`,
    messageId: `<issue.${delivery.id}@${hostname}>`,
    heading: formatIssueTitle(issue),
    subheading: unit
      ? `${propertyName} · ${formatUnitLocation(unit)}`
      : propertyName,
    warning: issue.isUrgent
      ? 'This may be unsafe for residents. Please check it as soon as you can.'
      : undefined,
    paragraphs: issue.note ? [issue.note] : [],
    photos: await readThumbnails(dependencies, issue.photoKeys),
    details: listDetails(issue),
    button: {
      label: 'Review and acknowledge',
      url: getIssueUrl(dependencies, issue.id),
    },
    footnote: `You get this email because you manage ${propertyName}.`,
  });
}
