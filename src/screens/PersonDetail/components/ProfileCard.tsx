import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconLabel, Text } from '../../../components';
import { ROLE_APPEARANCE } from '../../../constants/roles';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { UserDetail } from '../../../services/userQueries';
import { styles } from '../styles';

export function ProfileCard({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation('people');
  const { formatDateTime } = useFormatters();
  const { id: currentUserId, company } = useCurrentUser();
  return (
    <Card style={styles.profile}>
      <Avatar
        name={user.displayName}
        color={user.active ? ROLE_APPEARANCE[user.role].color : 'textMuted'}
        size={72}
      />
      <View style={styles.profileText}>
        <Text variant="title" align="center">
          {user.displayName}
        </Text>
        <Text selectable color="textMuted" align="center">
          {user.email}
        </Text>
      </View>
      {user.id === currentUserId && (
        <IconLabel icon="person-circle-outline" label={t('person.self')} />
      )}
      {user.active && user.role === 'porter' && (
        <IconLabel
          icon="calendar-outline"
          label={t('person.upcomingAssignments', {
            count: user.upcomingAssignmentCount,
          })}
        />
      )}
      {user.deactivatedAt !== null && (
        <IconLabel
          icon="time-outline"
          label={t('person.deactivatedSince', {
            time: formatDateTime(user.deactivatedAt, company.timezone),
          })}
        />
      )}
    </Card>
  );
}
