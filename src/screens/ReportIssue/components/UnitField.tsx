import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  OptionPickerSheet,
  SelectField,
  type PickerOption,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import type { QueuedUnit } from '../../../sync/queueItem';
import { listPropertyUnits } from '../reportLocations';

interface UnitFieldProps {
  assignments: CurrentAssignment[];
  propertyId: string | undefined;
  value: QueuedUnit | null;
  onChange: (unit: QueuedUnit | null) => void;
}

export function UnitField({
  assignments,
  propertyId,
  value,
  onChange,
}: UnitFieldProps): ReactElement {
  const { t } = useTranslation('issues');
  const { formatUnitLocation } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const units = useMemo(
    () => listPropertyUnits(assignments, propertyId),
    [assignments, propertyId],
  );
  const options = useMemo<PickerOption<string | null>[]>(
    () => [
      { value: null, label: t('report.noUnit') },
      ...units.map(unit => ({
        value: unit.id,
        label: formatUnitLocation(unit),
      })),
    ],
    [units, t, formatUnitLocation],
  );

  return (
    <>
      <SelectField
        hideLabel
        label={t('fields.unit')}
        icon="home-outline"
        value={value && formatUnitLocation(value)}
        placeholder={t('report.chooseUnit')}
        disabled={!propertyId}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('fields.unit')}
        searchPlaceholder={t('filters.unitNumber')}
        options={options}
        value={value?.id ?? null}
        onChange={unitId =>
          onChange(units.find(({ id }) => id === unitId) ?? null)
        }
      />
    </>
  );
}
