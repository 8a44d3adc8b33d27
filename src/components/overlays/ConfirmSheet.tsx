import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';
import type { ModalLayerProps } from './ModalLayer';

interface ConfirmSheetProps extends ModalLayerProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so the caller can keep it open while `loading`. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </BottomSheet>
  );
}
