import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Banner, Button, FormTextField } from '../../../components';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useErrorMessage } from '../../../i18n';
import { useAppSelector } from '../../../redux/hooks';
import { useAppServices } from '../../../services/ServicesProvider';
import { emailSchema, passwordSchema } from '../../../utils/fieldSchemas';
import { styles } from '../styles';

const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});

interface SignInFormProps {
  onForgotPassword: (email: string) => void;
}

export function SignInForm({
  onForgotPassword,
}: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { auth } = useAppServices();
  const signOutReason = useAppSelector(state => state.auth.signOutReason);
  const [signInError, setSignInError] = useState<unknown>(null);
  const { control, formState, getValues, handleSubmit, setFocus } =
    useValidatedForm(credentialsSchema, {
      defaultValues: { email: '', password: '' },
    });

  const submitForm = handleSubmit(async credentials => {
    Keyboard.dismiss();
    setSignInError(null);
    await auth.signIn(credentials).catch(setSignInError);
  });

  return (
    <>
      {signInError !== null && (
        <Banner tone="error" message={getErrorMessage(signInError)} />
      )}
      {signInError === null && signOutReason === 'expired' && (
        <Banner message={t('signIn.sessionExpired')} />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={
          formState.isSubmitting ? undefined : () => submitForm()
        }
      />
      <Button
        label={t('signIn.submit')}
        loading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => onForgotPassword(getValues('email'))}
        style={styles.forgotPassword}
      />
    </>
  );
}
