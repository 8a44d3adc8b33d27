import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilterChip } from '../../../components';
import {
  COMPLIANCE_RANGE_PRESETS,
  getComplianceRanges,
  type DateRange,
} from '../../../domain';
import { useFormatters } from '../../../i18n';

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
  const { startDate, endDate } = range;
  const ranges = getComplianceRanges(today);
  const selectedPreset = COMPLIANCE_RANGE_PRESETS.find(
    preset =>
      ranges[preset].startDate === startDate &&
      ranges[preset].endDate === endDate,
  );

  return (
    <DateRangeFilterChip
      label={
        selectedPreset
          ? t(`compliance.ranges.${selectedPreset}`)
          : formatDateRange(startDate, endDate)
      }
      value={range}
      today={today}
      presets={COMPLIANCE_RANGE_PRESETS.map(preset => ({
        label: t(`compliance.ranges.${preset}`),
        selected: preset === selectedPreset,
        onSelect: () => onChange(ranges[preset]),
      }))}
      onChange={onChange}
    />
  );
}
