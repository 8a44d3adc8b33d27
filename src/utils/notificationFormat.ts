import type { i18n as I18n } from 'i18next';

import { getLanguage } from '../i18n/useLanguage';
import type { Schemas } from '../types/api';
import { createDateFormatters } from './dateFormat';
import { formatIssueTitle } from './issueFormat';
import { formatWeekdayList } from './weekdayFormat';

type NotificationText = Pick<Schemas['Notification'], 'title' | 'body'>;

function formatBody(
  i18n: I18n,
  content: Schemas['NotificationContent'],
): string {
  const t = i18n.getFixedT(null, 'notifications', 'bodies');
  if ('issueId' in content) {
    const { unitNumber: number } = content;
    const title = formatIssueTitle(i18n.getFixedT(null, 'issues'), content);
    const issue = number
      ? `${title}, ${i18n.t('format.unit', { number })}`
      : title;
    return t(content.kind, { issue });
  }
  if (content.kind === 'message_received') {
    const { senderName, messageBody } = content;
    return t(messageBody ? content.kind : 'message_without_text', {
      senderName,
      messageBody,
    });
  }
  const { formatServiceDate, formatWeekday, formatWindow } =
    createDateFormatters(getLanguage(i18n));
  const date =
    'serviceDate' in content
      ? formatServiceDate(content.serviceDate, 'medium')
      : '';
  if (content.kind === 'route_changed') {
    const { weekdays, windowStart, windowEnd } = content;
    return t(weekdays.length > 0 ? content.kind : 'route_without_weekdays', {
      date,
      weekdays: formatWeekdayList(weekdays, formatWeekday),
      window: formatWindow(windowStart, windowEnd),
    });
  }
  return t(content.kind, { replace: { ...content, date } }).trim();
}

/** Words a notification in the current language. A kind from a newer server keeps its English text. */
export function formatNotification(
  i18n: I18n,
  { title, body, content }: Schemas['Notification'],
): NotificationText {
  const titleKey = `notifications:titles.${content.kind}` as const;
  if (!i18n.exists(titleKey)) {
    return { title, body };
  }
  return {
    title: `${i18n.t(titleKey)} · ${content.propertyName}`,
    body: formatBody(i18n, content),
  };
}
