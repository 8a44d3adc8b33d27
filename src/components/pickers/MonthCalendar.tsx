import {
  toDateId,
  useCalendar,
  type CalendarDayMetadata,
} from '@marceloterreiro/flash-calendar';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getTintColor,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { useFormatters } from '../../i18n';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';

const MAX_WEEK_COUNT = 6;

/** All dates are "YYYY-MM-DD". */
export interface CalendarLimits {
  /** The current date in the relevant time zone. It is marked, and shown when nothing is selected. */
  today: string;
  minDate?: string;
  maxDate?: string;
}

interface DayCellProps {
  day: CalendarDayMetadata;
  isToday: boolean;
  onPress: (date: string) => void;
}

function DayCell({ day, isToday, onPress }: DayCellProps): ReactElement {
  const theme = useTheme();
  const { formatServiceDate } = useFormatters();
  const isSelected = day.state === 'active';
  const isEndpoint = day.isStartOfRange || day.isEndOfRange;

  function getTextColor(): ColorName {
    if (isEndpoint) {
      return 'background';
    }
    return day.isDisabled ? 'textDisabled' : 'text';
  }

  return (
    <View
      style={[
        styles.cell,
        isSelected &&
          day.isRangeValid && {
            backgroundColor: getTintColor(theme.colors.primary),
          },
        (day.isStartOfRange || day.isStartOfWeek) && styles.rangeStart,
        (day.isEndOfRange || day.isEndOfWeek) && styles.rangeEnd,
      ]}
    >
      <Touchable
        role="radio"
        aria-label={formatServiceDate(day.id, 'full')}
        aria-checked={isSelected}
        disabled={day.isDisabled}
        onPress={() => onPress(day.id)}
        style={[
          styles.day,
          isToday && { borderColor: theme.colors.primary },
          isEndpoint && { backgroundColor: theme.colors.primary },
        ]}
      >
        <Text
          variant="bodyStrong"
          color={getTextColor()}
          maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        >
          {day.displayLabel}
        </Text>
      </Touchable>
    </View>
  );
}

interface MonthCalendarProps extends CalendarLimits {
  startDate?: string;
  endDate?: string;
  onDatePress: (date: string) => void;
}

export function MonthCalendar({
  startDate,
  endDate,
  today,
  minDate,
  maxDate,
  onDatePress,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatServiceDate, formatWeekday } = useFormatters();
  const [month, setMonth] = useState(() =>
    startOfMonth(parseISO(endDate ?? today)),
  );
  const monthId = toDateId(month);
  const nextMonth = addMonths(month, 1);
  const { calendarRowMonth, weeksList, weekDaysList } = useCalendar({
    calendarMonthId: monthId,
    calendarMinDateId: minDate,
    calendarMaxDateId: maxDate,
    calendarActiveDateRanges: [{ startId: startDate, endId: endDate }],
    calendarFirstDayOfWeek: 'sunday',
    // The defaults construct 50 Intl.DateTimeFormat objects per render, which is slow with the phone's polyfill.
    getCalendarDayFormat: date => String(date.getDate()),
    getCalendarWeekDayFormat: date => formatWeekday(date.getDay()),
    getCalendarMonthFormat: date => formatServiceDate(toDateId(date), 'month'),
  });

  return (
    <View style={styles.calendar}>
      <Row style={styles.monthRow}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          accessibilityLabel={t('pickers.previousMonth')}
          disabled={minDate !== undefined && monthId <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {calendarRowMonth}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          accessibilityLabel={t('pickers.nextMonth')}
          disabled={maxDate !== undefined && toDateId(nextMonth) > maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weekDaysList.map(weekdayLabel => (
          <Text
            key={weekdayLabel}
            variant="footnote"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            style={styles.cell}
          >
            {weekdayLabel}
          </Text>
        ))}
      </Row>
      <View style={styles.weeks}>
        {weeksList.map((week, weekIndex) => (
          <Row key={weekIndex} gap={0}>
            {week.map(day =>
              day.isDifferentMonth ? (
                <View key={day.id} style={styles.cell} />
              ) : (
                <DayCell
                  key={day.id}
                  day={day}
                  isToday={day.id === today}
                  onPress={onDatePress}
                />
              ),
            )}
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes each day 48 wide on a 360-wide screen.
  calendar: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  monthRow: { justifyContent: 'space-between' },
  // A constant height keeps the month buttons still when the number of weeks changes.
  weeks: {
    gap: spacing.xxs,
    height: MAX_WEEK_COUNT * (sizes.target + spacing.xxs),
  },
  cell: { flex: 1 },
  rangeStart: {
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  rangeEnd: {
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.target,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
});
