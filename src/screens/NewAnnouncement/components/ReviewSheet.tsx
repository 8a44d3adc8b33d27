import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, Text } from '../../../components';
import type { AnnouncementForm } from '../announcementForm';

interface ReviewSheetProps {
  /** Null hides the sheet. */
  values: AnnouncementForm | null;
  recipientCount: number;
  isSending: boolean;
  onSend: () => void;
  onClose: () => void;
}

export function ReviewSheet({
  values,
  recipientCount,
  isSending,
  onSend,
  onClose,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  return (
    <ConfirmSheet
      visible={values !== null}
      title={t('compose.confirmTitle', { count: recipientCount })}
      message={t('compose.confirmMessage')}
      confirmLabel={t('compose.send')}
      cancelLabel={t('common:actions.edit')}
      loading={isSending}
      onConfirm={onSend}
      onClose={onClose}
    >
      <Card>
        <Text>{values?.text}</Text>
        {values?.spanishText ? (
          <Text color="textMuted">{values.spanishText}</Text>
        ) : null}
      </Card>
    </ConfirmSheet>
  );
}
