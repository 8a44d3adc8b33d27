import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FilterChip,
  OptionPickerSheet,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components';
import { ROLE_APPEARANCE } from '../../constants/roles';
import { ROLES, type Role } from '../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../types/navigation';
import { InvitationList } from './components/InvitationList';
import { UserList } from './components/UserList';
import { PEOPLE_STATUSES, type PeopleStatus } from './peopleStatuses';

export function PeopleScreen({
  navigation,
}: RootScreenProps<'People'>): ReactElement {
  const { t } = useTranslation('people');
  const [status, setStatus] = useState<PeopleStatus>('active');
  const [role, setRole] = useState<Role | null>(null);
  const [searchText, setSearchText] = useState('');
  const [isRolePickerVisible, setIsRolePickerVisible] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const filter = { role: role ?? undefined, search: search || undefined };
  // A new key remounts the list, so that other results start at the top.
  const listKey = JSON.stringify([status, filter]);

  return (
    <Screen
      layout="list"
      title={t('title')}
      onBack={navigation.goBack}
      actions={
        <FilterChip
          label={t(`roleFilters.${role ?? 'all'}`)}
          selected={role !== null}
          onPress={() => setIsRolePickerVisible(true)}
        />
      }
      headerContent={
        <>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            accessibilityLabel={t('status')}
            options={PEOPLE_STATUSES.map(value => ({
              value,
              label: t(`statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={
        <Button
          icon="person-add"
          label={t('invite.title')}
          onPress={() => navigation.navigate('Invite', { role: filter.role })}
        />
      }
    >
      {status === 'invited' ? (
        <InvitationList key={listKey} filter={filter} />
      ) : (
        <UserList key={listKey} status={status} filter={filter} />
      )}
      <OptionPickerSheet<Role | null>
        visible={isRolePickerVisible}
        title={t('role')}
        options={[
          { value: null, label: t('roleFilters.all'), icon: 'people' },
          ...ROLES.map(value => ({
            value,
            label: t(`roleFilters.${value}`),
            icon: ROLE_APPEARANCE[value].icon,
          })),
        ]}
        value={role}
        onChange={setRole}
        onClose={() => setIsRolePickerVisible(false)}
      />
    </Screen>
  );
}
