import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, OptionPickerSheet } from '../../../components';
import { useAnalyticsFilterOptions } from '../../../services/analyticsQueries';
import { listRegions } from '../../../utils/regions';
import type { Dimension } from '../dimensions';

function useOptions(dimension: Dimension): { value: string; label: string }[] {
  const { properties = [], porters = [] } =
    useAnalyticsFilterOptions().data ?? {};
  if (dimension === 'region') {
    return listRegions(properties).map(region => ({
      value: region,
      label: region,
    }));
  }
  const entities = dimension === 'property' ? properties : porters;
  return entities.map(({ id, name }) => ({ value: id, label: name }));
}

interface DimensionFilterProps {
  dimension: Dimension;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function DimensionFilter({
  dimension,
  value,
  onChange,
}: DimensionFilterProps): ReactElement | null {
  const { t } = useTranslation('analytics');
  const [isOpen, setIsOpen] = useState(false);
  const options = useOptions(dimension);
  const title = t(`dimensions.${dimension}.plural`);
  if (dimension === 'region' && options.length === 0 && value === undefined) {
    return null;
  }
  return (
    <>
      <FilterChip
        label={options.find(option => option.value === value)?.label ?? title}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        visible={isOpen}
        title={title}
        options={[
          { value: null, label: t(`dimensions.${dimension}.all`) },
          ...options,
        ]}
        value={value ?? null}
        onChange={selectedValue => onChange(selectedValue ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
