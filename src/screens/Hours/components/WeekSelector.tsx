import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoiceChip,
  DatePickerSheet,
  IconButton,
  Row,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { addServiceDays, type DateRange } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { styles } from '../styles';

interface WeekSelectorProps {
  week: DateRange;
  today: string;
  /** Receives any date of the chosen week. */
  onChange: (date: string) => void;
}

export function WeekSelector({
  week: { startDate, endDate },
  today,
  onChange,
}: WeekSelectorProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap={spacing.sm}>
      <ChoiceChip
        selected
        role="button"
        icon="calendar-outline"
        label={formatDateRange(startDate, endDate)}
        onPress={() => setIsPickerOpen(true)}
        style={styles.fill}
      />
      <IconButton
        icon="arrow-back"
        accessibilityLabel={t('hours.previousWeek')}
        onPress={() => onChange(addServiceDays(startDate, -1))}
      />
      <IconButton
        icon="arrow-forward"
        accessibilityLabel={t('hours.nextWeek')}
        disabled={endDate >= today}
        onPress={() => onChange(addServiceDays(endDate, 1))}
      />
      <DatePickerSheet
        visible={isPickerOpen}
        title={t('hours.chooseWeek')}
        value={startDate}
        today={today}
        maxDate={today}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}
