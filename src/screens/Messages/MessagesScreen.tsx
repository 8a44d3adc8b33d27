import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, SearchField } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { useMessageThreads } from '../../services/messageQueries';
import type { TabScreenProps } from '../../types/navigation';
import { ThreadCard } from './components/ThreadCard';

export function MessagesScreen({
  navigation,
}: TabScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { role } = useCurrentUser();
  const now = useNow();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const query = useMessageThreads(searchText);
  return (
    <Screen
      layout="list"
      title={t('title')}
      headerContent={
        role !== 'porter' && (
          <SearchField
            placeholder={t('list.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={thread => thread.property.id}
        empty={
          searchText ? (
            <EmptyState
              compact
              icon="search"
              title={t('common:pickers.noMatches', { searchText })}
            />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('list.empty.title')}
              message={t(`list.empty.${role}`)}
            />
          )
        }
        renderItem={({ item }) => (
          <ThreadCard
            thread={item}
            now={now}
            onPress={() =>
              navigation.navigate('MessageThread', {
                propertyId: item.property.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
