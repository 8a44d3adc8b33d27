import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_DATE_RANGE_DAYS, type DateRange } from '../../domain';
import { ChipRow } from '../ChipRow';
import { ChoiceChip, FilterChip } from '../ChoiceChip';
import { DateRangePickerSheet } from './DateRangePickerSheet';

interface DateRangeFilterChipProps {
  label: string;
  value: DateRange | undefined;
  today: string;
  presets: readonly {
    label: string;
    selected: boolean;
    onSelect: () => void;
  }[];
  /** Receives a range from the calendar. */
  onChange: (range: DateRange) => void;
}

/** A chip that picks a range of past dates, from presets or a calendar. */
export function DateRangeFilterChip({
  label,
  presets,
  ...pickerProps
}: DateRangeFilterChipProps): ReactElement {
  const { t } = useTranslation('analytics');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip selected label={label} onPress={() => setIsOpen(true)} />
      <DateRangePickerSheet
        {...pickerProps}
        visible={isOpen}
        title={t('range.title')}
        maxDate={pickerProps.today}
        maxDayCount={MAX_DATE_RANGE_DAYS}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.presets}>
          <ChipRow>
            {presets.map(({ onSelect, ...chipProps }) => (
              <ChoiceChip
                key={chipProps.label}
                {...chipProps}
                onPress={() => {
                  setIsOpen(false);
                  onSelect();
                }}
              />
            ))}
          </ChipRow>
        </View>
      </DateRangePickerSheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { paddingBottom: spacing.sm },
});
