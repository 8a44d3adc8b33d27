import { formatServiceDate } from '../../formatting/dates.ts';
import { formatIssueTitle } from '../../formatting/labels.ts';
import type { NotificationContent } from './contentSchemas.ts';

function formatIssueSummary(
  issue: Extract<NotificationContent, { issueId: string }>,
): string {
  const title = formatIssueTitle(issue);
  return issue.unitNumber ? `${title}, Unit ${issue.unitNumber}` : title;
}

export const NOTIFICATION_TITLES: Record<NotificationContent['kind'], string> =
  {
    issue_reported: 'New issue',
    issue_no_manager: 'No manager to notify',
    issue_undelivered: 'Issue not delivered',
    message_received: 'New message',
    assignment_added: 'Route assigned',
    assignment_removed: 'Route removed',
    route_changed: 'Schedule update',
    service_cancelled: 'Service cancelled',
    service_restored: 'Service is back on',
    late_start: 'No clock-in yet',
    service_missed: 'Not serviced',
    report_ready: 'Nightly report',
    report_failed: 'Report not sent',
    return_visit_requested: 'Return visit requested',
    return_visit_completed: 'Return visit done',
  };

export function formatNotificationTitle(content: NotificationContent): string {
  return `${NOTIFICATION_TITLES[content.kind]} · ${content.propertyName}`;
}

export function formatNotificationBody(content: NotificationContent): string {
  const date =
    'serviceDate' in content ? formatServiceDate(content.serviceDate) : '';
  switch (content.kind) {
    case 'issue_reported':
      return formatIssueSummary(content);
    case 'issue_no_manager':
      return `${formatIssueSummary(content)}. Link a manager to this property to send it.`;
    case 'issue_undelivered':
      return `${formatIssueSummary(content)}. No manager has received it yet. Contact them directly.`;
    case 'message_received':
      return content.messageBody
        ? `${content.senderName}: ${content.messageBody}`
        : `${content.senderName} sent an attachment.`;
    case 'assignment_added':
      return `You're on this route for ${date}.`;
    case 'assignment_removed':
      return `You're no longer on this route for ${date}.`;
    case 'route_changed':
      return `Your nights or hours on this route change on ${date}.`;
    case 'service_cancelled':
      return `No service on ${date}: ${content.reason}`;
    case 'service_restored':
      return `Service on ${date} will run as scheduled.`;
    case 'late_start':
      return `No clock-in has arrived for ${date}. The porter may be late or have no signal.`;
    case 'service_missed':
      return `The window on ${date} ended and no clock-in has arrived.`;
    case 'report_ready':
      return `The report for ${date} is ready.`;
    case 'report_failed':
      return `The report for ${date} couldn't be sent to its managers.`;
    case 'return_visit_requested':
      return `Unit ${content.unitNumber} needs another pickup. ${content.note}`.trim();
    case 'return_visit_completed':
      return `The porter went back to Unit ${content.unitNumber}.`;
  }
}
