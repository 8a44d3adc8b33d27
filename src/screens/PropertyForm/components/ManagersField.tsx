import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MultiOptionPickerSheet, SelectField } from '../../../components';
import { useActiveUsers } from '../../../services/userQueries';
import type { PropertyFieldProps } from '../propertyFormSchema';

export function ManagersField({ control }: PropertyFieldProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const { field } = useController({ control, name: 'managerIds' });
  const { data: managers, isError, refetch } = useActiveUsers('manager');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = (managers ?? []).map(manager => ({
    value: manager.id,
    label: manager.displayName,
    description: manager.email,
  }));
  const selectedNames = options
    .filter(option => field.value.includes(option.value))
    .map(option => option.label);
  const unloadedText = t(
    isError ? 'form.managersFailed' : 'common:states.loading',
  );

  return (
    <>
      <SelectField
        label={t('form.managers')}
        hint={t('form.managersHint')}
        icon="people-outline"
        placeholder={managers ? t('form.noManagers') : unloadedText}
        value={selectedNames.join(', ')}
        onPress={managers ? () => setIsPickerVisible(true) : refetch}
      />
      <MultiOptionPickerSheet
        visible={isPickerVisible}
        title={t('form.managers')}
        options={options}
        emptyMessage={t('form.managersEmpty')}
        values={field.value}
        onChange={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
