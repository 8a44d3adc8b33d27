import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { addServiceDays } from '../../domain';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { DatePickerSheet } from './DatePickerSheet';

interface DateStepperProps {
  value: string;
  today: string;
  maxDate?: string;
  /** How many days one arrow press moves. */
  stepDayCount?: number;
  labels: { value: string; previous: string; next: string; picker: string };
  onChange: (date: string) => void;
}

/** A button that opens a calendar, between arrows to the previous and the next period. */
export function DateStepper({
  value,
  today,
  maxDate,
  stepDayCount = 1,
  labels,
  onChange,
}: DateStepperProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextDate = addServiceDays(value, stepDayCount);
  return (
    <Row gap={spacing.sm}>
      <IconButton
        variant="plain"
        icon="caret-back"
        accessibilityLabel={labels.previous}
        onPress={() => onChange(addServiceDays(value, -stepDayCount))}
      />
      <Button
        variant="secondary"
        size="small"
        icon="calendar-outline"
        label={labels.value}
        onPress={() => setIsPickerOpen(true)}
        style={styles.value}
      />
      <IconButton
        variant="plain"
        icon="caret-forward"
        accessibilityLabel={labels.next}
        disabled={maxDate !== undefined && nextDate > maxDate}
        onPress={() => onChange(nextDate)}
      />
      <DatePickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={labels.picker}
        today={today}
        maxDate={maxDate}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
