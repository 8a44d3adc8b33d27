import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  Divider,
  QueryBoundary,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonList,
} from '../../components';
import { radii } from '../../constants/theme';
import { useUser } from '../../services/userQueries';
import type { RootScreenProps } from '../../types/navigation';
import { AccessCard } from './components/AccessCard';
import { NameRow } from './components/NameRow';
import { ProfileCard } from './components/ProfileCard';
import { PropertiesRow } from './components/PropertiesRow';
import { RoleRow } from './components/RoleRow';

function ActivationChip({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('people');
  return isActive ? (
    <Chip icon="checkmark-circle" color="success" label={t('person.active')} />
  ) : (
    <Chip icon="remove-circle" color="error" label={t('person.deactivated')} />
  );
}

export function PersonDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PersonDetail'>): ReactElement {
  const { t } = useTranslation('people');
  const query = useUser(route.params.userId);
  return (
    <Screen
      title={t('person.title')}
      onBack={navigation.goBack}
      actions={query.data && <ActivationChip isActive={query.data.active} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={230} radius={radii.card} />
            <SkeletonList shape="row" count={3} />
          </>
        }
      >
        {user => (
          <>
            <ProfileCard user={user} />
            <Card dense>
              <NameRow user={user} />
              <Divider />
              <RoleRow user={user} />
              {user.role === 'manager' && (
                <>
                  <Divider />
                  <PropertiesRow user={user} />
                </>
              )}
            </Card>
            <SectionTitle title={t('person.access')} />
            <AccessCard user={user} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
