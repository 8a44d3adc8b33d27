import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  FormTextField,
  Text,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../domain';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ArchiveUnit } from '../../../services/archiveQueries';
import { useRequestReturnVisit } from '../../../services/returnVisitQueries';

const formSchema = z.object({
  note: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
});

interface ReturnVisitRequestProps {
  unit: ArchiveUnit;
  onRequested: () => void;
}

/** The button that reports a missed pickup, with its form. The note survives closing the sheet. */
export function ReturnVisitRequest({
  unit,
  onRequested,
}: ReturnVisitRequestProps): ReactElement {
  const { t } = useTranslation('archive');
  const { showToast, showErrorToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const form = useValidatedForm(formSchema, { defaultValues: { note: '' } });
  const request = useRequestReturnVisit();

  function handleSuccess(): void {
    form.reset();
    setIsOpen(false);
    showToast(t('returnVisit.requested'));
    onRequested();
  }

  const submitForm = form.handleSubmit(({ note }) =>
    request.mutate(
      { unitId: unit.id, note },
      { onSuccess: handleSuccess, onError: showErrorToast },
    ),
  );

  return (
    <>
      <Button
        icon="return-up-back"
        label={t('returnVisit.report')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('returnVisit.report')}
        footer={
          <Button
            label={t('returnVisit.submit')}
            loading={request.isPending}
            onPress={submitForm}
          />
        }
      >
        <Text color="textMuted">{t('returnVisit.explanation')}</Text>
        <FormTextField
          control={form.control}
          name="note"
          label={t('returnVisit.note')}
          placeholder={t('returnVisit.notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </BottomSheet>
      <UnsavedChangesGuard enabled={form.formState.isDirty} />
    </>
  );
}
