import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  DateFilterChip,
  EmptyState,
  FilterChip,
  QueryBoundary,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components';
import { PropertyPickerSheet } from '../../components/pickers/PropertyPickerSheet';
import { MAX_NAME_LENGTH } from '../../domain';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAllProperties } from '../../services/propertyQueries';
import type { RootScreenProps } from '../../types/navigation';
import { PropertyPhotos } from './components/PropertyPhotos';
import { UnitMatches } from './components/UnitMatches';

export function PhotoArchiveScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoArchive'>): ReactElement {
  const { t } = useTranslation('archive');
  const today = useCompanyDate();
  const propertiesQuery = useAllProperties();
  const [selectedPropertyId, setSelectedPropertyId] = useState(
    route.params?.propertyId,
  );
  const [date, setDate] = useState(route.params?.date);
  const [searchText, setSearchText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unitNumber = useDebouncedValue(searchText.trim());
  const properties = propertiesQuery.data ?? [];
  const onlyProperty = properties.length === 1 ? properties[0] : undefined;
  const propertyId = selectedPropertyId ?? onlyProperty?.id;
  const propertyName = properties.find(({ id }) => id === propertyId)?.name;

  function renderBody(): ReactElement {
    if (unitNumber) {
      return <UnitMatches search={{ number: unitNumber, propertyId, date }} />;
    }
    if (propertyId) {
      return (
        <PropertyPhotos
          propertyId={propertyId}
          date={date}
          onClearDate={() => setDate(undefined)}
        />
      );
    }
    return (
      <QueryBoundary query={propertiesQuery}>
        {() => (
          <ScrollBody>
            <EmptyState
              icon="images-outline"
              title={t('start.title')}
              message={t('start.message')}
              action={{
                label: t('start.action'),
                icon: 'business',
                onPress: () => setIsPickerOpen(true),
              }}
            />
          </ScrollBody>
        )}
      </QueryBoundary>
    );
  }

  return (
    <Screen
      layout="list"
      title={t('title')}
      subtitle={onlyProperty && propertyName}
      onBack={navigation.goBack}
      headerContent={
        <>
          <SearchField
            autoFocus={!route.params?.propertyId}
            keyboardType="numbers-and-punctuation"
            maxLength={MAX_NAME_LENGTH}
            placeholder={t('search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {!onlyProperty && (
              <FilterChip
                label={
                  propertyName ?? t(propertyId ? 'property' : 'allProperties')
                }
                selected={propertyId !== undefined}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <DateFilterChip
              emptyLabel={t('allDates')}
              today={today}
              value={date}
              onChange={setDate}
            />
          </ChipRow>
        </>
      }
    >
      {renderBody()}
      <PropertyPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        properties={properties}
        value={propertyId}
        onChange={setSelectedPropertyId}
        onClear={() => setSelectedPropertyId(undefined)}
      />
    </Screen>
  );
}
