import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Property } from '../../types/api';
import type { ModalControlProps } from '../overlays/ModalLayer';
import { OptionPickerSheet } from './OptionPickerSheet';

export interface PropertyPickerProps {
  properties: Property[];
  value: string | undefined;
  onChange: (propertyId: string) => void;
  /** Adds the option "All properties". */
  onClear?: () => void;
}

export function PropertyPickerSheet({
  properties,
  value,
  onChange,
  onClear,
  ...modalProps
}: PropertyPickerProps & ModalControlProps): ReactElement {
  const { t } = useTranslation('archive');
  const options = properties.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
  }));
  return (
    <OptionPickerSheet
      {...modalProps}
      title={t('property')}
      options={
        onClear
          ? [{ value: null, label: t('allProperties') }, ...options]
          : options
      }
      value={value ?? null}
      onChange={id => (id ? onChange(id) : onClear?.())}
    />
  );
}
