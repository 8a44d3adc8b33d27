import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast } from '../../../components';
import {
  useRemoveResidentContact,
  type ResidentContact,
} from '../../../services/residentQueries';

interface RemoveContactSheetProps {
  /** Null hides the sheet. */
  contact: ResidentContact | null;
  onClose: () => void;
}

export function RemoveContactSheet({
  contact,
  onClose,
}: RemoveContactSheetProps): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const { showToast, showErrorToast } = useToast();
  const removal = useRemoveResidentContact();

  function removeContact(): void {
    if (contact) {
      removal.mutate(contact.id, {
        onSuccess: () => showToast(t('contacts.removed')),
        onError: showErrorToast,
        onSettled: onClose,
      });
    }
  }

  return (
    <ConfirmSheet
      visible={contact !== null}
      title={t('contacts.removeTitle', {
        phone: contact?.formattedPhone ?? '',
      })}
      message={t(
        contact?.optedOut
          ? 'contacts.removeOptedOutMessage'
          : 'contacts.removeMessage',
      )}
      confirmLabel={t('common:actions.remove')}
      destructive
      loading={removal.isPending}
      onConfirm={removeContact}
      onClose={onClose}
    />
  );
}
