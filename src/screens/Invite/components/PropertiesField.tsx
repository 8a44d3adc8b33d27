import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiPropertyPickerSheet, SelectField } from '../../../components';
import { useAllProperties } from '../../../services/propertyQueries';

interface PropertiesFieldProps {
  propertyIds: string[];
  onChange: (propertyIds: string[]) => void;
}

export function PropertiesField({
  propertyIds,
  onChange,
}: PropertiesFieldProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const query = useAllProperties();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const firstProperty = query.data?.find(({ id }) => id === propertyIds[0]);
  return (
    <>
      <SelectField
        label={t('properties')}
        hint={t('invite.propertiesHint')}
        icon="business-outline"
        value={
          propertyIds.length > 1
            ? t('common:counts.properties', { count: propertyIds.length })
            : firstProperty?.name
        }
        onPress={() => setIsPickerVisible(true)}
      />
      <MultiPropertyPickerSheet
        visible={isPickerVisible}
        title={t('properties')}
        query={query}
        values={propertyIds}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
