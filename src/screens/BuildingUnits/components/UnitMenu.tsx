import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, useToast, type SheetAction } from '../../../components';
import { RenameSheet } from '../../../components/units/RenameSheet';
import { MAX_UNIT_NUMBER_LENGTH } from '../../../domain';
import { useFormatters } from '../../../i18n';
import {
  useDeleteUnit,
  useUpdateUnit,
  type BuildingUnit,
} from '../../../services/unitSetupQueries';

interface UnitMenuProps {
  unit: BuildingUnit;
  /** Whether the property has history, which rules out deletion. */
  hasHistory: boolean;
  visible: boolean;
  onClose: () => void;
}

export function UnitMenu({
  unit: { id, number, active },
  hasHistory,
  ...sheetProps
}: UnitMenuProps): ReactElement {
  const { t } = useTranslation('units');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: updateUnit } = useUpdateUnit();
  const { mutateAsync: deleteUnit } = useDeleteUnit();
  const [isRenaming, setIsRenaming] = useState(false);
  const label = useFormatters().formatUnitLabel(number);
  const toggle = active ? 'deactivate' : 'reactivate';

  const renameAction: SheetAction = {
    label: t('actions.rename'),
    icon: 'create',
    onPress: () => setIsRenaming(true),
  };
  const toggleAction: SheetAction = {
    label: t(`actions.${toggle}`),
    description: t(`actions.${toggle}Detail`),
    icon: active ? 'pause-circle' : 'play-circle',
    iconColor: active ? 'noBin' : 'success',
    onPress: () =>
      updateUnit({ id, active: !active }).then(
        () => showToast(t(`unit.results.${toggle}`, { label })),
        showErrorToast,
      ),
  };
  const historyAction: SheetAction = {
    label: t('unit.history'),
    icon: 'images',
    iconColor: 'accent',
    onPress: () => navigation.navigate('UnitHistory', { unitId: id }),
  };
  const deleteAction: SheetAction = {
    label: t('actions.delete'),
    icon: 'trash',
    destructive: true,
    onPress: () =>
      deleteUnit(id).then(
        () => showToast(t('unit.results.delete', { label })),
        showErrorToast,
      ),
  };

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={label}
        actions={[
          renameAction,
          toggleAction,
          hasHistory ? historyAction : deleteAction,
        ]}
      />
      <RenameSheet
        visible={isRenaming}
        title={t('unit.renameTitle')}
        label={t('unit.number')}
        hint={t('unit.renameHint')}
        name={number}
        maxLength={MAX_UNIT_NUMBER_LENGTH}
        onRename={name => updateUnit({ id, number: name })}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
