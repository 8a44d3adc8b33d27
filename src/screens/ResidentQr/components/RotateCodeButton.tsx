import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, useToast } from '../../../components';
import { useRotateQrToken } from '../../../services/residentQueries';

export function RotateCodeButton({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const { t } = useTranslation('residents', { keyPrefix: 'rotate' });
  const { showToast, showErrorToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const rotation = useRotateQrToken(propertyId);

  function rotateCode(): void {
    rotation.mutate(undefined, {
      onSuccess: () => showToast(t('done')),
      onError: showErrorToast,
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="refresh"
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        destructive
        loading={rotation.isPending}
        onConfirm={rotateCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
