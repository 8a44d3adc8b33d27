import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../ChoiceChip';
import {
  PropertyPickerSheet,
  type PropertyPickerProps,
} from './PropertyPickerSheet';

/** A filter chip that picks one property. A user with a single property does not see it. */
export function PropertyFilterChip(
  props: PropertyPickerProps,
): ReactElement | null {
  const { properties, value } = props;
  const { t } = useTranslation('archive');
  const [isOpen, setIsOpen] = useState(false);
  if (properties.length < 2) {
    return null;
  }
  return (
    <>
      <FilterChip
        label={
          properties.find(({ id }) => id === value)?.name ??
          t(value ? 'property' : 'allProperties')
        }
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <PropertyPickerSheet
        {...props}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
