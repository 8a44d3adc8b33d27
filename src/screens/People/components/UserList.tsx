import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PagedList, SkeletonList } from '../../../components';
import { useUsers, type PeopleFilter } from '../../../services/userQueries';
import { PeopleEmptyState } from './PeopleEmptyState';
import { PersonCard } from './PersonCard';

interface UserListProps {
  status: 'active' | 'deactivated';
  filter: PeopleFilter;
}

export function UserList({ status, filter }: UserListProps): ReactElement {
  const navigation = useNavigation();
  const query = useUsers({ ...filter, active: status === 'active' });
  return (
    <PagedList
      query={query}
      keyExtractor={user => user.id}
      skeleton={<SkeletonList shape="row" />}
      empty={<PeopleEmptyState status={status} filter={filter} />}
      renderItem={({ item: user }) => (
        <PersonCard
          person={user}
          isMuted={!user.active}
          onPress={() =>
            navigation.navigate('PersonDetail', { userId: user.id })
          }
        />
      )}
    />
  );
}
