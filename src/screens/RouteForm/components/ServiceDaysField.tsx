import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipRow, ChoiceChip, FieldFrame } from '../../../components';
import { WEEKDAYS } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { RouteFieldProps } from '../routeFormSchema';
import { styles } from '../styles';

export function ServiceDaysField({ control }: RouteFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatWeekday } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'serviceDays' });

  function toggleWeekday(weekday: number): void {
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday].sort(),
    );
  }

  return (
    <FieldFrame label={t('form.days')} error={fieldState.error?.message}>
      <ChipRow wrap>
        {WEEKDAYS.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            selected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
