import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../adapters/DependenciesProvider';
import { useToast } from '../components';
import { useCreateInvitationLink } from '../services/invitationQueries';
import { useCreateResetLink } from '../services/passwordQueries';
import { useCurrentUser } from './useCurrentUser';

interface LinkSharing {
  /** Creates a single-use link and opens the share sheet. A failure shows a toast. */
  shareLink(person: { id: string; displayName: string }): void;
  isPending: boolean;
}

function useShareLink(
  {
    mutateAsync: createLink,
    isPending,
  }: UseMutationResult<{ url: string }, Error, string>,
  messageKey: 'invitation' | 'passwordReset',
): LinkSharing {
  const { t } = useTranslation('people');
  const { sharing } = useDependencies();
  const { showErrorToast } = useToast();
  const companyName = useCurrentUser().company.name;
  return {
    isPending,
    shareLink({ id, displayName: name }) {
      createLink(id)
        .then(({ url }) =>
          sharing.shareText(
            t(`sharedMessages.${messageKey}`, { name, companyName, url }),
          ),
        )
        .catch(showErrorToast);
    },
  };
}

export function useShareInvitationLink(): LinkSharing {
  return useShareLink(useCreateInvitationLink(), 'invitation');
}

export function useShareResetLink(): LinkSharing {
  return useShareLink(useCreateResetLink(), 'passwordReset');
}
