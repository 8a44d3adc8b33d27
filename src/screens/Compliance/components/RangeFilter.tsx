import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChipRow,
  ChoiceChip,
  DateRangePickerSheet,
  FilterChip,
} from '../../../components';
import {
  COMPLIANCE_RANGE_PRESETS,
  getComplianceRanges,
  MAX_DATE_RANGE_DAYS,
  type DateRange,
} from '../../../domain';
import { useFormatters } from '../../../i18n';
import { styles } from '../styles';

interface RangeFilterProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

export function RangeFilter({
  range,
  today,
  onChange,
}: RangeFilterProps): ReactElement {
  const { t } = useTranslation(['reports', 'analytics']);
  const { formatDateRange } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate } = range;
  const ranges = getComplianceRanges(today);
  const selectedPreset = COMPLIANCE_RANGE_PRESETS.find(
    preset =>
      ranges[preset].startDate === startDate &&
      ranges[preset].endDate === endDate,
  );

  function selectRange(presetRange: DateRange): void {
    setIsOpen(false);
    onChange(presetRange);
  }

  return (
    <>
      <FilterChip
        selected
        label={
          selectedPreset
            ? t(`compliance.ranges.${selectedPreset}`)
            : formatDateRange(startDate, endDate)
        }
        onPress={() => setIsOpen(true)}
      />
      <DateRangePickerSheet
        visible={isOpen}
        title={t('analytics:range.title')}
        value={range}
        today={today}
        maxDate={today}
        maxDayCount={MAX_DATE_RANGE_DAYS}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.presets}>
          <ChipRow>
            {COMPLIANCE_RANGE_PRESETS.map(preset => (
              <ChoiceChip
                key={preset}
                label={t(`compliance.ranges.${preset}`)}
                selected={preset === selectedPreset}
                onPress={() => selectRange(ranges[preset])}
              />
            ))}
          </ChipRow>
        </View>
      </DateRangePickerSheet>
    </>
  );
}
