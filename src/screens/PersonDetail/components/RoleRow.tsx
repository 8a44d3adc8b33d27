import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, CheckRow, ListRow } from '../../../components';
import { ROLE_APPEARANCE } from '../../../constants/roles';
import { ROLES, type Role } from '../../../domain';
import type { UserDetail } from '../../../services/userQueries';
import { useSaveUser } from '../hooks/useSaveUser';
import { AccessLossWarnings } from './AccessLossWarnings';

export function RoleRow({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  /** Undefined while the sheet is closed. */
  const [selectedRole, setSelectedRole] = useState<Role>();
  const closeSheet = () => setSelectedRole(undefined);
  const { saveUser, isSaving } = useSaveUser(user.id, closeSheet);
  const { icon, color } = ROLE_APPEARANCE[user.role];
  const isChanged = selectedRole !== user.role;
  return (
    <>
      <ListRow
        icon={icon}
        iconColor={color}
        title={t('role')}
        subtitle={t(`common:roles.${user.role}`)}
        onPress={() => setSelectedRole(user.role)}
      />
      <BottomSheet
        visible={selectedRole !== undefined}
        title={t('role')}
        subtitle={user.displayName}
        onClose={closeSheet}
        footer={
          <>
            {isChanged && <AccessLossWarnings user={user} />}
            <Button
              label={t('person.changeRole')}
              disabled={!isChanged}
              loading={isSaving}
              onPress={() =>
                saveUser({ role: selectedRole }, t('person.roleSaved'))
              }
            />
          </>
        }
      >
        <View role="radiogroup">
          {ROLES.map(role => (
            <CheckRow
              key={role}
              role="radio"
              label={t(`common:roles.${role}`)}
              description={t(`roleDescriptions.${role}`)}
              checked={role === selectedRole}
              onChange={() => setSelectedRole(role)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
