import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmSheet,
  useToast,
  type SheetAction,
} from '../../../components';
import { useShareInvitationLink } from '../../../hooks/useShareLink';
import {
  useResendInvitation,
  useRevokeInvitation,
  type Invitation,
} from '../../../services/invitationQueries';

interface InvitationActionsProps {
  /** Null hides the sheet. */
  invitation: Invitation | null;
  onClose: () => void;
}

export function InvitationActions({
  invitation,
  onClose,
}: InvitationActionsProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'invitation' });
  const { showToast, showErrorToast } = useToast();
  const { shareLink } = useShareInvitationLink();
  const resendMutation = useResendInvitation();
  const revokeMutation = useRevokeInvitation();
  const [invitationToRevoke, setInvitationToRevoke] =
    useState<Invitation | null>(null);

  function resendInvitation({ id, email }: Invitation): void {
    resendMutation.mutate(id, {
      onSuccess: () => showToast(t('resent', { email })),
      onError: showErrorToast,
    });
  }

  function revokeInvitation({ id }: Invitation): void {
    revokeMutation.mutate(id, {
      onSuccess: () => showToast(t('revoked')),
      onError: showErrorToast,
      onSettled: () => setInvitationToRevoke(null),
    });
  }

  function buildActions(target: Invitation): SheetAction[] {
    return [
      {
        icon: 'share-outline',
        label: t('share'),
        description: t('shareHint'),
        onPress: () => shareLink(target),
      },
      {
        icon: 'mail-outline',
        label: t('resend'),
        onPress: () => resendInvitation(target),
      },
      {
        icon: 'close-circle-outline',
        label: t('revoke'),
        destructive: true,
        onPress: () => setInvitationToRevoke(target),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        visible={invitation !== null}
        title={invitation?.displayName ?? ''}
        subtitle={invitation?.email}
        actions={invitation ? buildActions(invitation) : []}
        onClose={onClose}
      />
      <ConfirmSheet
        visible={invitationToRevoke !== null}
        destructive
        title={t('revokeTitle')}
        message={t('revokeMessage', { name: invitationToRevoke?.displayName })}
        confirmLabel={t('revokeConfirm')}
        loading={revokeMutation.isPending}
        onConfirm={() =>
          invitationToRevoke && revokeInvitation(invitationToRevoke)
        }
        onClose={() => setInvitationToRevoke(null)}
      />
    </>
  );
}
