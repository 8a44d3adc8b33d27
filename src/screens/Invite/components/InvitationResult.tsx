import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Screen,
} from '../../../components';
import { INVITATION_LIFETIME_DAYS } from '../../../domain';
import { useShareInvitationLink } from '../../../hooks/useShareLink';
import type { Invitation } from '../../../services/invitationQueries';

interface InvitationResultProps {
  invitation: Invitation;
  onInviteAnother: () => void;
  onClose: () => void;
}

export function InvitationResult({
  invitation,
  onInviteAnother,
  onClose,
}: InvitationResultProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { shareLink, isPending } = useShareInvitationLink();
  return (
    <Screen
      title={t('invite.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <EmptyState
        icon="paper-plane-outline"
        color="success"
        title={t('invite.sentTitle', { name: invitation.displayName })}
        message={t('invite.sentMessage', {
          email: invitation.email,
          days: INVITATION_LIFETIME_DAYS,
        })}
      />
      <Card dense>
        <ListRow
          icon="share-outline"
          title={t('invitation.share')}
          subtitle={t('invitation.shareHint')}
          disabled={isPending}
          onPress={() => shareLink(invitation)}
        />
        <Divider />
        <ListRow
          icon="person-add-outline"
          iconColor="accent"
          title={t('invite.another')}
          onPress={onInviteAnother}
        />
      </Card>
    </Screen>
  );
}
