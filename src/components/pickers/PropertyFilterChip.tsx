import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllProperties } from '../../services/propertyQueries';
import { FilterChip } from '../ChoiceChip';
import { OptionPickerSheet } from './OptionPickerSheet';

interface PropertyFilterChipProps {
  value: string | undefined;
  onChange: (propertyId: string) => void;
  /** Adds the option "All properties". */
  onClear?: () => void;
}

/** A filter chip that picks one property. A user with a single property does not see it. */
export function PropertyFilterChip({
  value,
  onChange,
  onClear,
}: PropertyFilterChipProps): ReactElement | null {
  const { t } = useTranslation('archive');
  const [isOpen, setIsOpen] = useState(false);
  const properties = useAllProperties().data ?? [];
  if (properties.length < 2) {
    return null;
  }
  const options = properties.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
  }));
  return (
    <>
      <FilterChip
        label={
          options.find(option => option.value === value)?.label ??
          t(value ? 'property' : 'allProperties')
        }
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionPickerSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('property')}
        options={
          onClear
            ? [{ value: null, label: t('allProperties') }, ...options]
            : options
        }
        value={value ?? null}
        onChange={id => (id ? onChange(id) : onClear?.())}
      />
    </>
  );
}
