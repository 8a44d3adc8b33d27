import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  EmptyState,
  FormTextField,
  Screen,
  Text,
} from '../../components';
import { EMAILED_RESET_LINK_LIFETIME_MINUTES } from '../../domain';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useErrorMessage, useLanguage } from '../../i18n';
import { useAppServices } from '../../services/ServicesProvider';
import type { AuthScreenProps } from '../../types/navigation';
import { emailSchema } from '../../utils/fieldSchemas';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['people', 'auth']);
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { publicApi } = useAppServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const { control, formState, handleSubmit, setError } = useValidatedForm(
    resetRequestSchema,
    { defaultValues: route.params },
  );

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await publicApi.POST('/auth/forgot-password', {
        body: { email, language },
      });
      setRecipientEmail(email);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  const headerProps = {
    title: t('forgotPassword.title'),
    onBack: navigation.goBack,
  };
  const supervisorHint = (
    <Banner message={t('forgotPassword.supervisorHint')} />
  );

  if (recipientEmail !== null) {
    return (
      <Screen
        {...headerProps}
        footer={
          <Button
            label={t('forgotPassword.backToSignIn')}
            onPress={navigation.goBack}
          />
        }
      >
        <EmptyState
          icon="mail-unread-outline"
          color="success"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', {
            email: recipientEmail,
            minutes: EMAILED_RESET_LINK_LIFETIME_MINUTES,
          })}
        />
        {supervisorHint}
      </Screen>
    );
  }
  return (
    <Screen
      {...headerProps}
      footer={
        <Button
          icon="mail"
          label={t('forgotPassword.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t('forgotPassword.description')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('auth:signIn.email')}
        placeholder={t('auth:signIn.emailPlaceholder')}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={
          formState.isSubmitting ? undefined : () => submitForm()
        }
      />
      {formState.errors.root?.message ? (
        <Banner tone="error" message={formState.errors.root.message} />
      ) : null}
      {supervisorHint}
    </Screen>
  );
}
