import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmSheet,
  FormTextField,
  IconButton,
  Screen,
  SectionTitle,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import {
  useRemoveServiceRoute,
  useSaveServiceRoute,
} from '../../../services/serviceRouteQueries';
import type { Building } from '../../../services/unitSetupQueries';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { createRouteSchema, type RouteFormValues } from '../routeFormSchema';
import { BuildingFields } from './BuildingFields';
import { DefaultPorterFields } from './DefaultPorterFields';
import { ServiceDaysField } from './ServiceDaysField';
import { WindowFields } from './WindowFields';

interface RouteFormProps {
  title: string;
  propertyId: string;
  /** Undefined for a new route. */
  routeId: string | undefined;
  buildings: Building[];
  defaultValues: RouteFormValues;
}

export function RouteForm({
  title,
  propertyId,
  routeId,
  buildings,
  defaultValues,
}: RouteFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const [isRemovalSheetVisible, setIsRemovalSheetVisible] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const { mutateAsync: saveRoute } = useSaveServiceRoute(propertyId, routeId);
  const { mutateAsync: removeRoute } = useRemoveServiceRoute();
  const { control, formState, handleSubmit } = useValidatedForm(
    createRouteSchema(t),
    { defaultValues },
  );
  const { isDirty, isSubmitting } = formState;

  async function closeOnSuccess(
    request: Promise<unknown>,
    message: string,
  ): Promise<void> {
    try {
      await request;
      showToast(message);
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmRemoval(id: string): Promise<void> {
    setIsRemoving(true);
    await closeOnSuccess(removeRoute(id), t('removal.done'));
    setIsRemoving(false);
  }

  const submitForm = handleSubmit(
    input => closeOnSuccess(saveRoute(input), t('form.saved')),
    () => showToast(t('form.invalid'), 'error'),
  );

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      actions={
        routeId ? (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('removal.action')}
            onPress={() => setIsRemovalSheetVisible(true)}
          />
        ) : null
      }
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
        placeholder={t('form.namePlaceholder')}
        icon="trail-sign-outline"
        returnKeyType="done"
      />
      <SectionTitle title={t('form.timeSection')} />
      <ServiceDaysField control={control} />
      <WindowFields control={control} />
      <SectionTitle title={t('porters')} />
      <DefaultPorterFields control={control} />
      <SectionTitle title={t('form.buildingSection')} />
      <BuildingFields control={control} buildings={buildings} />
      {routeId ? (
        <>
          <Banner message={t('form.editEffect')} />
          <ConfirmSheet
            visible={isRemovalSheetVisible}
            onClose={() => setIsRemovalSheetVisible(false)}
            destructive
            title={t('removal.title')}
            message={t('removal.message')}
            confirmLabel={t('removal.confirm')}
            loading={isRemoving}
            onConfirm={() => confirmRemoval(routeId)}
          />
        </>
      ) : null}
      <UnsavedChangesGuard enabled={isDirty && !isSubmitting && !isRemoving} />
    </Screen>
  );
}
