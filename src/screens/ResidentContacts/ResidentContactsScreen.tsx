import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  SkeletonList,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  useResidentContacts,
  useResidentSummary,
  type ResidentContact,
} from '../../services/residentQueries';
import type { RootScreenProps } from '../../types/navigation';
import { ContactCard } from './components/ContactCard';
import { RemoveContactSheet } from './components/RemoveContactSheet';

export function ResidentContactsScreen({
  navigation,
  route,
}: RootScreenProps<'ResidentContacts'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('residents', { keyPrefix: 'contacts' });
  const [searchText, setSearchText] = useState('');
  const [contactToRemove, setContactToRemove] =
    useState<ResidentContact | null>(null);
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_NAME_LENGTH));
  const { data: summary } = useResidentSummary(propertyId);
  const query = useResidentContacts(propertyId, search);

  return (
    <Screen
      layout="list"
      title={t('title')}
      subtitle={summary?.propertyName}
      onBack={navigation.goBack}
      headerContent={
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList<ResidentContact>
        key={search}
        query={query}
        keyExtractor={contact => contact.id}
        skeleton={<SkeletonList shape="row" />}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title={t('noMatchTitle')}
              message={t('noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{
                label: t('showCode'),
                onPress: () => navigation.popTo('ResidentQr', { propertyId }),
              }}
            />
          )
        }
        renderItem={({ item: contact }) => (
          <ContactCard
            contact={contact}
            onRemove={() => setContactToRemove(contact)}
          />
        )}
      />
      <RemoveContactSheet
        contact={contactToRemove}
        onClose={() => setContactToRemove(null)}
      />
    </Screen>
  );
}
