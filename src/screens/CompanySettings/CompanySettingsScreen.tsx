import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  Screen,
  SectionTitle,
  SelectField,
  TimePickerSheet,
  TimeZoneField,
  UnsavedChangesGuard,
  useToast,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useFormatters } from '../../i18n';
import { useUpdateCompanySettings } from '../../services/companyQueries';
import type { RootScreenProps } from '../../types/navigation';
import { nameSchema } from '../../utils/fieldSchemas';

const settingsSchema = z.object({
  name: nameSchema,
  timezone: z.string(),
  reportSendTime: z.string(),
});

export function CompanySettingsScreen({
  navigation,
}: RootScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatTimeOfDay } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const { name, timezone, reportSendTime } = useCurrentUser().company;
  const { mutateAsync: updateSettings } = useUpdateCompanySettings();
  const [isTimePickerVisible, setIsTimePickerVisible] = useState(false);
  const { control, formState, handleSubmit } = useValidatedForm(
    settingsSchema,
    {
      defaultValues: { name, timezone, reportSendTime },
    },
  );
  const timezoneField = useController({ control, name: 'timezone' }).field;
  const timeField = useController({ control, name: 'reportSendTime' }).field;

  const submitForm = handleSubmit(async settings => {
    try {
      await updateSettings(settings);
      showToast(t('company.saved'));
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen
      title={t('rows.CompanySettings.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('company.name')}
        hint={t('company.nameHint')}
        icon="briefcase-outline"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TimeZoneField
        label={t('common:pickers.timeZone')}
        hint={t('company.timezoneHint')}
        value={timezoneField.value}
        onChange={timezoneField.onChange}
      />
      <SectionTitle title={t('company.reports')} />
      <SelectField
        label={t('company.reportSendTime')}
        hint={t('company.reportSendTimeHint')}
        icon="time-outline"
        value={formatTimeOfDay(timeField.value)}
        onPress={() => setIsTimePickerVisible(true)}
      />
      <TimePickerSheet
        visible={isTimePickerVisible}
        title={t('company.reportSendTime')}
        value={timeField.value}
        onChange={timeField.onChange}
        onClose={() => setIsTimePickerVisible(false)}
      />
      <UnsavedChangesGuard
        enabled={formState.isDirty && !formState.isSubmitting}
      />
    </Screen>
  );
}
