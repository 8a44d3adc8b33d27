import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel, PagedList, SkeletonList } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import {
  useInvitations,
  type Invitation,
} from '../../../services/invitationQueries';
import type { PeopleFilter } from '../../../services/userQueries';
import { InvitationActions } from './InvitationActions';
import { PeopleEmptyState } from './PeopleEmptyState';
import { PersonCard } from './PersonCard';

function InvitationExpiry({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { t } = useTranslation('people');
  const { formatDate } = useFormatters();
  const { timezone } = useCurrentUser().company;
  return invitation.isExpired ? (
    <IconLabel
      icon="alert-circle"
      color="warning"
      label={t('invitation.expired')}
    />
  ) : (
    <IconLabel
      icon="time-outline"
      label={t('invitation.expires', {
        date: formatDate(invitation.expiresAt, timezone, 'short'),
      })}
    />
  );
}

export function InvitationList({
  filter,
}: {
  filter: PeopleFilter;
}): ReactElement {
  const query = useInvitations(filter);
  const [selectedInvitation, setSelectedInvitation] =
    useState<Invitation | null>(null);
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={invitation => invitation.id}
        skeleton={<SkeletonList shape="row" />}
        empty={<PeopleEmptyState status="invited" filter={filter} />}
        renderItem={({ item: invitation }) => (
          <PersonCard
            person={invitation}
            onPress={() => setSelectedInvitation(invitation)}
          >
            <InvitationExpiry invitation={invitation} />
          </PersonCard>
        )}
      />
      <InvitationActions
        invitation={selectedInvitation}
        onClose={() => setSelectedInvitation(null)}
      />
    </>
  );
}
