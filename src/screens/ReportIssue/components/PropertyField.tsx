import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPickerSheet, SelectField } from '../../../components';
import type { QueuedProperty } from '../../../sync/queueItem';

interface PropertyFieldProps {
  properties: QueuedProperty[];
  value: QueuedProperty | null;
  onChange: (property: QueuedProperty) => void;
  error: string | undefined;
}

export function PropertyField({
  properties,
  value,
  onChange,
  error,
}: PropertyFieldProps): ReactElement {
  const { t } = useTranslation('issues');
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectProperty(propertyId: string): void {
    const property = properties.find(({ id }) => id === propertyId);
    if (property && property.id !== value?.id) {
      onChange(property);
    }
  }

  return (
    <>
      <SelectField
        label={t('fields.property')}
        icon="business-outline"
        value={value?.name}
        error={error}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('fields.property')}
        options={properties.map(({ id, name }) => ({ value: id, label: name }))}
        value={value?.id}
        onChange={selectProperty}
      />
    </>
  );
}
