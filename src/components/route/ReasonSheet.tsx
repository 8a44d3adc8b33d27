import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { spacing } from '../../constants/theme';
import {
  MAX_REASON_LENGTH,
  PRESET_REASONS,
  type ExceptionStatus,
} from '../../domain';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { SwitchRow } from '../forms/SwitchRow';
import { Row } from '../layout/Row';
import { BottomSheet } from '../overlays/BottomSheet';

export type PhotoPolicy = 'unavailable' | 'optional' | 'required';

interface ReasonSheetProps {
  visible: boolean;
  unitNumber: string;
  status: ExceptionStatus;
  photoPolicy: PhotoPolicy;
  onSubmit: (reason: string, includesPhoto: boolean) => void;
  onClose: () => void;
}

/** A preset submits at once. A typed reason survives closing the sheet. */
export function ReasonSheet({
  visible,
  unitNumber,
  status,
  photoPolicy,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation(['routeRun', 'common']);
  const [isPhotoSelected, setIsPhotoSelected] = useState(false);
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(1, t('reason.required'))
      .max(MAX_REASON_LENGTH),
  });
  const form = useValidatedForm(schema, {
    defaultValues: { reason: '' },
  });
  const submitForm = form.handleSubmit(({ reason }) => submitReason(reason));

  function submitReason(reason: string): void {
    form.reset();
    onSubmit(reason, photoPolicy === 'required' || isPhotoSelected);
  }

  function resetOptions(): void {
    form.clearErrors();
    setIsPhotoSelected(false);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(`reason.title.${status}`, { number: unitNumber })}
      subtitle={t('reason.subtitle')}
      onClose={onClose}
      onDismissed={resetOptions}
    >
      {photoPolicy === 'required' && (
        <Banner icon="camera" message={t('returnVisit.photoRequired')} />
      )}
      {photoPolicy === 'optional' && (
        <SwitchRow
          icon="camera-outline"
          label={t('reason.addPhoto')}
          value={isPhotoSelected}
          onChange={setIsPhotoSelected}
        />
      )}
      <Row wrap gap={spacing.sm}>
        {PRESET_REASONS[status].map(reason => (
          <Button
            key={reason}
            variant="secondary"
            label={t(`common:pickupReasons.${reason}`)}
            onPress={() => submitReason(reason)}
            style={styles.preset}
          />
        ))}
      </Row>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.other')}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        trailing={
          <Button
            variant="ghost"
            size="small"
            label={t('common:actions.save')}
            onPress={submitForm}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '45%', alignSelf: 'stretch' },
});
