import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  Row,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '../../../components';
import { spacing, type ColorName } from '../../../constants/theme';
import { getWeekday, listServiceDates, type DateRange } from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';
import type { ScheduleDay } from '../../../services/scheduleQueries';
import { getDayOfMonth } from '../getDayOfMonth';
import { styles } from '../styles';

interface DayStatus {
  icon: IconName;
  color: ColorName;
  label: string;
  count?: number;
}

function getDayStatus(
  day: ScheduleDay | undefined,
  today: string,
  t: TFunction<'schedule'>,
): DayStatus {
  if (!day) {
    return { icon: 'remove', color: 'textMuted', label: t('week.emptyTitle') };
  }
  if (day.unassignedCount > 0) {
    const count = day.unassignedCount;
    return {
      icon: 'alert-circle',
      color: 'warning',
      label: t('week.unassigned', { count }),
      count,
    };
  }
  if (day.cancelledCount > 0) {
    const count = day.cancelledCount;
    return {
      icon: 'ban',
      color: 'textMuted',
      label: t('week.cancelled', { count }),
      count,
    };
  }
  const label = t('routes.count', { count: day.serviceCount });
  // A check mark on a past date would claim that it was serviced.
  return day.serviceDate < today
    ? { icon: 'flag', color: 'textMuted', label }
    : { icon: 'checkmark', color: 'success', label };
}

interface WeekStripProps {
  range: DateRange;
  /** Undefined while loading. */
  days: ScheduleDay[] | undefined;
  selectedDate: string | null;
  onSelect: (date: string | null) => void;
}

export function WeekStrip({
  range,
  days,
  selectedDate,
  onSelect,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatServiceDate, formatWeekday } = useFormatters();
  const today = useCompanyDate();
  const theme = useTheme();
  const selectedStyle = {
    borderColor: theme.colors.primary,
    backgroundColor: theme.selectedBackground,
  };
  return (
    <View style={styles.weekStrip}>
      {listServiceDates(range.startDate, range.endDate).map(date => {
        const isSelected = date === selectedDate;
        const day = days?.find(({ serviceDate }) => serviceDate === date);
        const status = days && getDayStatus(day, today, t);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={[formatServiceDate(date, 'long'), status?.label]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(isSelected ? null : date)}
            style={[styles.day, isSelected && selectedStyle]}
          >
            <Text
              variant="footnote"
              color={date === today ? 'primary' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {date === today
                ? t('week.today')
                : formatWeekday(getWeekday(date))}
            </Text>
            <Text variant="subtitle" color={isSelected ? 'primary' : 'text'}>
              {getDayOfMonth(date)}
            </Text>
            <Row gap={spacing.xxs} style={styles.dayStatus}>
              {status && (
                <Icon name={status.icon} size={14} color={status.color} />
              )}
              {status?.count ? (
                <Text variant="footnote" color={status.color}>
                  {status.count}
                </Text>
              ) : null}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}
