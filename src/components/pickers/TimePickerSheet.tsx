import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { Button } from '../Button';
import { ChoiceChip } from '../ChoiceChip';
import { FieldFrame } from '../forms/FieldFrame';
import { ModalLayer, type ModalControlProps } from '../overlays/ModalLayer';
import { SheetPanel } from '../overlays/SheetPanel';
import { SegmentedControl } from '../SegmentedControl';

const HOURS_PER_PERIOD = 12;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

const HOUR_OPTIONS = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
  value: (index + 1) % HOURS_PER_PERIOD,
  label: String(index + 1),
}));

const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: `:${padNumber(index * 5)}`,
}));

interface NumberGridProps {
  label: string;
  options: readonly { value: number; label: string }[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({
  label,
  options,
  value,
  onChange,
}: NumberGridProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface TimePickerSheetProps extends ModalControlProps {
  title: string;
  /** A 24-hour "HH:mm" time. */
  value: string;
  onChange: (timeOfDay: string) => void;
}

function TimePanel({
  onClose,
  title,
  value,
  onChange,
}: Omit<TimePickerSheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const [initialHour = 0, initialMinute = 0] = value.split(':').map(Number);
  const [hour, setHour] = useState(initialHour % HOURS_PER_PERIOD);
  const [minute, setMinute] = useState(initialMinute);
  const [dayPeriod, setDayPeriod] = useState(
    initialHour < HOURS_PER_PERIOD ? 'am' : 'pm',
  );
  const hourOfDay = dayPeriod === 'am' ? hour : hour + HOURS_PER_PERIOD;
  const timeOfDay = `${padNumber(hourOfDay)}:${padNumber(minute)}`;

  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('pickers.setTime', { time: formatTimeOfDay(timeOfDay) })}
          onPress={() => {
            onClose();
            onChange(timeOfDay);
          }}
        />
      }
    >
      <NumberGrid
        label={t('pickers.hour')}
        options={HOUR_OPTIONS}
        value={hour}
        onChange={setHour}
      />
      <NumberGrid
        label={t('pickers.minute')}
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={setMinute}
      />
      <SegmentedControl
        accessibilityLabel={t('pickers.dayPeriod')}
        options={[
          { value: 'am', label: t('pickers.am') },
          { value: 'pm', label: t('pickers.pm') },
        ]}
        value={dayPeriod}
        onChange={setDayPeriod}
      />
    </SheetPanel>
  );
}

/** Picks a time of day in steps of five minutes. */
export function TimePickerSheet({
  visible,
  ...panelProps
}: TimePickerSheetProps): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={panelProps.onClose}>
      <TimePanel {...panelProps} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Six cells fit in a row, and seven do not.
  cell: { flexGrow: 1, flexBasis: '14.5%', minWidth: 0, paddingHorizontal: 0 },
});
