import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, useToast } from '../../../components';
import { UnitRangeField } from '../../../components/units/UnitRangeField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useAddUnits } from '../../../services/unitSetupQueries';
import { createUnitRangeSchema } from '../../../utils/unitRangeSchema';

interface AddUnitsSheetProps {
  buildingId: string;
  visible: boolean;
  onClose: () => void;
}

export function AddUnitsSheet({
  buildingId,
  visible,
  onClose,
}: AddUnitsSheetProps): ReactElement {
  const { t } = useTranslation('units');
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: addUnits } = useAddUnits(buildingId);
  const { control, formState, handleSubmit, reset } = useValidatedForm(
    z.object({ unitNumbers: createUnitRangeSchema(t) }),
    {
      defaultValues: { unitNumbers: '' },
    },
  );

  const submitForm = handleSubmit(async ({ unitNumbers }) => {
    try {
      const { addedUnitCount: count } = await addUnits(unitNumbers);
      showToast(count > 0 ? t('unit.added', { count }) : t('unit.noneAdded'));
      onClose();
      reset();
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('unit.add')}
      footer={
        <Button
          label={t('unit.save')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <UnitRangeField
        control={control}
        name="unitNumbers"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
