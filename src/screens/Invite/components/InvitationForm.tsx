import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FieldFrame,
  FormTextField,
  Screen,
  SegmentedControl,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { LANGUAGES, ROLES, type Role } from '../../../domain';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useErrorMessage, useLanguage } from '../../../i18n';
import { hasErrorCode } from '../../../services/apiErrors';
import {
  useCreateInvitation,
  type Invitation,
} from '../../../services/invitationQueries';
import { emailSchema, nameSchema } from '../../../utils/fieldSchemas';
import { PropertiesField } from './PropertiesField';
import { RoleField } from './RoleField';

const invitationSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema,
    role: z.enum(ROLES),
    propertyIds: z.array(z.string()),
    language: z.enum(LANGUAGES),
  })
  .transform(values =>
    values.role === 'manager' ? values : { ...values, propertyIds: [] },
  );

interface InvitationFormProps {
  initialRole: Role;
  initialPropertyIds: string[];
  onCreated: (invitation: Invitation) => void;
  onClose: () => void;
}

export function InvitationForm({
  initialRole,
  initialPropertyIds,
  onCreated,
  onClose,
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation(['people', 'auth']);
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { showErrorToast } = useToast();
  const { mutateAsync: createInvitation } = useCreateInvitation();
  const { control, formState, handleSubmit, setError, setFocus } =
    useValidatedForm(invitationSchema, {
      defaultValues: {
        displayName: '',
        email: '',
        role: initialRole,
        propertyIds: initialPropertyIds,
        language,
      },
    });
  const roleField = useController({ control, name: 'role' }).field;
  const propertiesField = useController({ control, name: 'propertyIds' }).field;
  const languageField = useController({ control, name: 'language' }).field;

  const submitForm = handleSubmit(async values => {
    try {
      onCreated(await createInvitation(values));
    } catch (error) {
      if (hasErrorCode(error, 'email_in_use')) {
        setError(
          'email',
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
      title={t('invite.title')}
      onClose={onClose}
      footer={
        <Button
          icon="paper-plane"
          label={t('invite.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('name')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth:signIn.email')}
        placeholder={t('auth:signIn.emailPlaceholder')}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="off"
        returnKeyType="done"
      />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      {roleField.value === 'manager' && (
        <PropertiesField
          propertyIds={propertiesField.value}
          onChange={propertiesField.onChange}
        />
      )}
      <FieldFrame label={t('invite.language')}>
        <SegmentedControl
          accessibilityLabel={t('invite.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`invite.languages.${value}`),
          }))}
          value={languageField.value}
          onChange={languageField.onChange}
        />
      </FieldFrame>
      <UnsavedChangesGuard enabled={formState.isDirty} />
    </Screen>
  );
}
