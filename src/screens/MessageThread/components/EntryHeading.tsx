import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Row, Text } from '../../../components';
import { addServiceDays } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { getCalendarDate } from '../../../utils/calendarDate';
import { styles } from '../styles';
import type { ThreadEntry } from '../threadEntries';

/** An older date is shown with its year. */
const RECENT_DAY_COUNT = 180;

interface EntryHeadingProps {
  entry: ThreadEntry;
  previousEntry: ThreadEntry | undefined;
  timezone: string;
  now: Date;
}

/** The divider above the first message of a date and above the first unread message. */
export function EntryHeading({
  entry,
  previousEntry,
  timezone,
  now,
}: EntryHeadingProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const { formatServiceDate } = useFormatters();
  const date = getCalendarDate(entry.listedAt, timezone);
  const isFirstOfDate =
    !previousEntry ||
    getCalendarDate(previousEntry.listedAt, timezone) !== date;

  function formatDateLabel(): string {
    const today = getCalendarDate(now, timezone);
    if (date === today) {
      return t('thread.today');
    }
    if (date === addServiceDays(today, -1)) {
      return t('thread.yesterday');
    }
    const isRecent = date >= addServiceDays(today, -RECENT_DAY_COUNT);
    return formatServiceDate(date, isRecent ? 'long' : 'withYear');
  }

  const labels = [
    isFirstOfDate && formatDateLabel(),
    entry.isFirstUnread && t('thread.newMessages'),
  ].filter(Boolean);
  if (labels.length === 0) {
    return null;
  }
  const line = (
    <View style={styles.fill}>
      <Divider />
    </View>
  );
  return (
    <Row>
      {line}
      <Text
        variant="captionStrong"
        color={entry.isFirstUnread ? 'accent' : 'textMuted'}
      >
        {labels.join(' · ')}
      </Text>
      {line}
    </Row>
  );
}
