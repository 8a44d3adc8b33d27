import type { OutboundSms } from '../../adapters/smsGateway.ts';
import { formatTime } from '../../formatting/dates.ts';
import type { ServiceDateStatus } from './noticeQueries.ts';
import type { ClaimedMessage } from './outboxQueries.ts';
import { SMS_WORDING, type SmsWording } from './wording.ts';

function composeReminder(
  wording: SmsWording,
  status: ServiceDateStatus,
): string | null {
  const {
    propertyName,
    serviceDate,
    timezone,
    nextWindowStartAt,
    cancelledBuildingLabels,
  } = status;
  if (!nextWindowStartAt) {
    return null;
  }
  const reminder = wording.formatReminder(
    propertyName,
    wording.formatDate(serviceDate),
    formatTime(nextWindowStartAt, timezone),
  );
  return cancelledBuildingLabels.length > 0
    ? `${reminder} ${wording.formatExclusion(wording.formatBuildings(cancelledBuildingLabels))}`
    : reminder;
}

function composeCancellation(
  wording: SmsWording,
  status: ServiceDateStatus,
): string | null {
  const { propertyName, isFullyCancelled, cancelledBuildingLabels } = status;
  const date = wording.formatDate(status.serviceDate);
  if (isFullyCancelled) {
    return wording.formatCancellation(propertyName, date);
  }
  return cancelledBuildingLabels.length > 0
    ? wording.formatCancellation(
        `${propertyName} (${wording.formatBuildings(cancelledBuildingLabels)})`,
        date,
      )
    : null;
}

function composeBody(
  wording: SmsWording,
  message: ClaimedMessage,
  status: ServiceDateStatus | null,
): string | null {
  const { kind, property, contact, announcement } = message;
  switch (kind) {
    case 'help':
      return wording.help;
    case 'confirmation':
      return property && wording.formatConfirmation(property.name);
    case 'reminder':
      return status && composeReminder(wording, status);
    case 'cancellation':
      return status && composeCancellation(wording, status);
    case 'announcement': {
      const translation =
        contact?.language === 'es' ? announcement?.spanishText : null;
      return translation ?? announcement?.text ?? null;
    }
  }
}

/**
 * Composes `message` from the current `statuses` of the schedule. Returns null when it must not
 * be sent: its contact opted out or was removed, or the notice is no longer true.
 */
export function composeSms(
  message: ClaimedMessage,
  statuses: ServiceDateStatus[],
): OutboundSms | null {
  const { id, contact, companyName } = message;
  const subscribedPhone = message.optedOut ? null : contact?.phoneE164;
  const to = message.replyPhoneE164 ?? subscribedPhone;
  const status = statuses.find(
    ({ propertyId, serviceDate }) =>
      propertyId === message.property?.id &&
      serviceDate === message.serviceDate,
  );
  const wording = SMS_WORDING[contact?.language ?? 'en'];
  const body = composeBody(wording, message, status ?? null);
  if (!to || !body) {
    return null;
  }
  const prefix = companyName ? `${companyName}: ` : '';
  return { id, to, text: `${prefix}${body}\n${wording.optOut}` };
}
