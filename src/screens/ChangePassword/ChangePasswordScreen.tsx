import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  FormTextField,
  Screen,
  UnsavedChangesGuard,
  useToast,
} from '../../components';
import { MIN_PASSWORD_LENGTH } from '../../domain';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useErrorMessage } from '../../i18n';
import { hasErrorCode } from '../../services/apiErrors';
import { useChangePassword } from '../../services/passwordQueries';
import type { RootScreenProps } from '../../types/navigation';
import { passwordSchema } from '../../utils/fieldSchemas';

const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema.min(MIN_PASSWORD_LENGTH),
  confirmation: passwordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'changePassword' });
  const getErrorMessage = useErrorMessage();
  const { showToast, showErrorToast } = useToast();
  const { email } = useCurrentUser();
  const { mutateAsync: changePassword } = useChangePassword();
  const { control, formState, handleSubmit, setError, setFocus } =
    useValidatedForm(
      passwordChangeSchema.refine(
        values => values.newPassword === values.confirmation,
        { path: ['confirmation'], error: t('mismatch') },
      ),
      {
        defaultValues: {
          currentPassword: '',
          newPassword: '',
          confirmation: '',
        },
      },
    );

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ currentPassword, newPassword });
      showToast(t('saved'));
      navigation.goBack();
    } catch (error) {
      if (hasErrorCode(error, 'incorrect_password')) {
        setError(
          'currentPassword',
          { message: getErrorMessage(error) },
          { shouldFocus: true },
        );
      } else {
        showErrorToast(error);
      }
    }
  });

  return (
    <Screen
      title={t('title')}
      subtitle={email}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('currentPassword')}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
        icon="key-outline"
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('confirmation')}
        icon="key-outline"
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
      />
      <Banner message={t('signOutNotice')} />
      <UnsavedChangesGuard
        enabled={formState.isDirty && !formState.isSubmitting}
      />
    </Screen>
  );
}
