import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useErrorMessage } from '../../i18n';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { BottomSheet } from '../overlays/BottomSheet';
import type { ModalControlProps } from '../overlays/ModalLayer';

interface RenameSheetProps extends ModalControlProps {
  title: string;
  label: string;
  hint?: string;
  name: string;
  maxLength: number;
  /** A rejection is shown beside the field; otherwise the sheet closes. */
  onRename: (name: string) => Promise<unknown> | void;
}

/** Edits one name. Unsaved text stays in the field when the sheet is opened again for that name. */
export function RenameSheet({
  label,
  hint,
  name,
  maxLength,
  onRename,
  ...sheetProps
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useValidatedForm(
    z.object({ name: z.string().trim().min(1).max(maxLength) }),
    { values: { name } },
  );

  const submitForm = handleSubmit(async values => {
    try {
      await onRename(values.name);
      sheetProps.onClose();
    } catch (error) {
      setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <Button
          label={t('actions.save')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        hint={hint}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
