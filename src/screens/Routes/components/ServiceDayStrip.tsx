import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, useTheme } from '../../../components';
import { WEEKDAYS } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { formatWeekdayList } from '../../../utils/weekdayFormat';
import { styles } from '../styles';

export function ServiceDayStrip({
  serviceDays,
}: {
  serviceDays: number[];
}): ReactElement {
  const { formatWeekday } = useFormatters();
  const { selectedBackground } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={formatWeekdayList(serviceDays, weekday =>
        formatWeekday(weekday, 'long'),
      )}
      style={styles.weekdays}
    >
      {WEEKDAYS.map(weekday => {
        const isServiceDay = serviceDays.includes(weekday);
        const color = isServiceDay ? 'primary' : 'textMuted';
        return (
          <View
            key={weekday}
            style={[
              styles.weekday,
              isServiceDay && { backgroundColor: selectedBackground },
            ]}
          >
            <Text variant="footnote" color={color} numberOfLines={1}>
              {formatWeekday(weekday)}
            </Text>
            <Icon
              name={isServiceDay ? 'checkmark' : 'remove'}
              size={16}
              color={color}
            />
          </View>
        );
      })}
    </View>
  );
}
