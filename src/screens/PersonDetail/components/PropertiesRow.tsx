import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, MultiPropertyPickerSheet } from '../../../components';
import { useAllProperties } from '../../../services/propertyQueries';
import type { UserDetail } from '../../../services/userQueries';
import { useSaveUser } from '../hooks/useSaveUser';

const MAX_LISTED_NAME_COUNT = 5;

export function PropertiesRow({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const query = useAllProperties();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { saveUser, isSaving } = useSaveUser(user.id);
  const names = user.managedProperties.map(property => property.name);
  const summary =
    names.length > MAX_LISTED_NAME_COUNT
      ? t('common:counts.properties', { count: names.length })
      : names.join(', ');
  return (
    <>
      <ListRow
        icon="location"
        iconColor="success"
        title={t('properties')}
        subtitle={summary || t('person.noProperties')}
        subtitleColor={summary ? 'textMuted' : 'warning'}
        disabled={isSaving}
        onPress={() => setIsPickerVisible(true)}
      />
      <MultiPropertyPickerSheet
        visible={isPickerVisible}
        title={t('properties')}
        query={query}
        values={user.managedProperties.map(property => property.id)}
        onChange={propertyIds =>
          saveUser({ propertyIds }, t('person.propertiesSaved'))
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
