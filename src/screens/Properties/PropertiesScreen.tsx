import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components';
import { MAX_ADDRESS_LENGTH } from '../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  usePropertySummaries,
  type PropertyFilter,
  type PropertySummary,
} from '../../services/propertySetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { PropertyCard } from './components/PropertyCard';

const STATUSES = ['active', 'archived'] as const;
const EMPTY_ICONS = {
  active: 'business-outline',
  archived: 'archive-outline',
  search: 'search-outline',
} as const;

export function PropertiesScreen({
  navigation,
}: RootScreenProps<'Properties'>): ReactElement {
  const { t } = useTranslation('properties');
  const [status, setStatus] = useState<PropertyFilter['status']>('active');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePropertySummaries({ status, search });
  const emptyCause = search ? 'search' : status;

  return (
    <Screen
      layout="list"
      title={t('list.title')}
      onBack={navigation.goBack}
      headerContent={
        <>
          <SearchField
            placeholder={t('list.searchPlaceholder')}
            maxLength={MAX_ADDRESS_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            accessibilityLabel={t('list.status')}
            options={STATUSES.map(value => ({
              value,
              label: t(`list.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={
        <Button
          icon="add"
          label={t('checklist.property.action')}
          onPress={() => navigation.navigate('PropertyForm')}
        />
      }
    >
      <PagedList<PropertySummary>
        query={query}
        keyExtractor={property => property.id}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[emptyCause]}
            title={t(`list.empty.${emptyCause}.title`)}
            message={t(`list.empty.${emptyCause}.message`)}
          />
        }
        renderItem={({ item: property }) => (
          <PropertyCard
            property={property}
            onPress={() =>
              navigation.navigate('PropertySetup', { propertyId: property.id })
            }
          />
        )}
      />
    </Screen>
  );
}
