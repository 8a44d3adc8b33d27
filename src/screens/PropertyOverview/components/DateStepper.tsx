import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DatePickerSheet, IconButton, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import { addServiceDays } from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';
import { styles } from '../styles';

interface DateStepperProps {
  value: string;
  onChange: (date: string) => void;
}

export function DateStepper({
  value,
  onChange,
}: DateStepperProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatServiceDate } = useFormatters();
  const today = useCompanyDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap={spacing.sm}>
      <IconButton
        variant="plain"
        icon="caret-back"
        accessibilityLabel={t('overview.previousDate')}
        onPress={() => onChange(addServiceDays(value, -1))}
      />
      <Button
        variant="secondary"
        size="small"
        icon="calendar-outline"
        label={formatServiceDate(value, 'long')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.fill}
      />
      <IconButton
        variant="plain"
        icon="caret-forward"
        accessibilityLabel={t('overview.nextDate')}
        onPress={() => onChange(addServiceDays(value, 1))}
      />
      <DatePickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('chooseDate')}
        today={today}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
