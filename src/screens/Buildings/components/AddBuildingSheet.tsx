import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  FormTextField,
  useToast,
} from '../../../components';
import { UnitRangeField } from '../../../components/units/UnitRangeField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useErrorMessage, useFormatters } from '../../../i18n';
import { hasErrorCode } from '../../../services/apiErrors';
import { useCreateBuilding } from '../../../services/unitSetupQueries';
import { nameSchema } from '../../../utils/fieldSchemas';
import { createUnitRangeSchema } from '../../../utils/unitRangeSchema';

interface AddBuildingSheetProps {
  propertyId: string;
  visible: boolean;
  onClose: () => void;
}

export function AddBuildingSheet({
  propertyId,
  visible,
  onClose,
}: AddBuildingSheetProps): ReactElement {
  const { t } = useTranslation('units');
  const { formatBuildingLabel } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: createBuilding } = useCreateBuilding(propertyId);
  const form = useValidatedForm(
    z.object({ label: nameSchema, unitNumbers: createUnitRangeSchema(t) }),
    {
      defaultValues: { label: '', unitNumbers: '' },
    },
  );

  const submitForm = form.handleSubmit(async input => {
    try {
      const { label, isRouted } = await createBuilding(input);
      showToast(
        t(isRouted ? 'buildings.addedToRoute' : 'buildings.added', {
          building: formatBuildingLabel(label),
        }),
      );
      onClose();
      // The ranges stay, because the next building often has the same unit numbers.
      form.resetField('label');
    } catch (error) {
      if (hasErrorCode(error, 'building_label_in_use')) {
        form.setError('label', { message: getErrorMessage(error) });
      } else {
        showErrorToast(error);
      }
    }
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('buildings.newTitle')}
      footer={
        <Button
          label={t('buildings.save')}
          loading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('building.label')}
        placeholder={t('building.labelPlaceholder')}
        icon="business-outline"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('unitNumbers')}
      />
      <UnitRangeField
        control={form.control}
        name="unitNumbers"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
