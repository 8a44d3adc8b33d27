import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  Screen,
  SectionTitle,
  TimeZoneField,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { MAX_ACCESS_NOTES_LENGTH } from '../../../domain';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { PropertyInput } from '../../../services/propertySetupQueries';
import {
  createPropertySchema,
  type PropertyFormValues,
} from '../propertyFormSchema';
import { GeofenceFields } from './GeofenceFields';
import { ManagersField } from './ManagersField';
import { RegionField } from './RegionField';

interface PropertyFormProps {
  title: string;
  defaultValues: PropertyFormValues;
  onSubmit: (input: PropertyInput) => Promise<void>;
}

export function PropertyForm({
  title,
  defaultValues,
  onSubmit,
}: PropertyFormProps): ReactElement {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const { showErrorToast } = useToast();
  const { control, formState, handleSubmit, setFocus } = useValidatedForm(
    createPropertySchema(t),
    { defaultValues },
  );
  const { dirtyFields, isDirty, isSubmitting } = formState;
  const timezoneField = useController({ control, name: 'timezone' }).field;

  const submitForm = handleSubmit(async ({ managerIds, ...fields }) => {
    try {
      // An untouched list is not sent: it would unlink a manager who joined while the form was open.
      await onSubmit(
        dirtyFields.managerIds ? { ...fields, managerIds } : fields,
      );
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('form.save')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        icon="business-outline"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        icon="trail-sign-outline"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SectionTitle title={t('geofence.title')} />
      <GeofenceFields control={control} />
      <SectionTitle title={t('setup.details')} />
      <TimeZoneField
        label={t('pickers.timeZone', { ns: 'common' })}
        hint={t('form.timezoneHint')}
        value={timezoneField.value}
        onChange={timezoneField.onChange}
      />
      <RegionField control={control} />
      <ManagersField control={control} />
      <FormTextField
        control={control}
        name="accessNotes"
        label={t('form.accessNotes')}
        placeholder={t('form.accessNotesPlaceholder')}
        hint={t('form.accessNotesHint')}
        multiline
        maxLength={MAX_ACCESS_NOTES_LENGTH}
      />
      <UnsavedChangesGuard enabled={isDirty && !isSubmitting} />
    </Screen>
  );
}
