import type { Dependencies } from '../../dependencies.ts';
import { formatShortName } from '../../domain/names.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import type { MailContent } from '../../emails/mailContent.ts';
import { readMailPhotos } from '../../emails/mailPhotos.ts';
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
import type { IssueDelivery } from './deliveryQueries.ts';
import type { IssueRow } from './queries.ts';
import { getIssueUrl } from './service.ts';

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
    photos: await readMailPhotos(
      dependencies,
      issue.photoKeys.map((photoKey, index) => ({
        photoKey,
        caption: `Photo ${index + 1}`,
      })),
    ),
    details: listDetails(issue),
    button: {
      label: 'Review and acknowledge',
      url: getIssueUrl(dependencies, issue.id),
    },
    footnote: `You get this email because you manage ${propertyName}.`,
  });
}
