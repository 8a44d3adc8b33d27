import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  useToast,
  type SheetAction,
} from '../../../components';
import { RenameSheet } from '../../../components/units/RenameSheet';
import { MAX_NAME_LENGTH } from '../../../domain';
import { useFormatters } from '../../../i18n';
import {
  useDeleteBuilding,
  useUpdateBuilding,
  type BuildingDetail,
} from '../../../services/unitSetupQueries';

type ConfirmedAction = 'deactivate' | 'reactivate' | 'delete';

export function BuildingMenu({
  building,
}: {
  building: BuildingDetail;
}): ReactElement {
  const { t } = useTranslation('units');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const update = useUpdateBuilding(building.id);
  const deletion = useDeleteBuilding();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'rename' | ConfirmedAction | null
  >(null);
  const label = useFormatters().formatBuildingLabel(building.label);
  const toggle = building.active ? 'deactivate' : 'reactivate';
  const action = openSheet === 'delete' ? 'delete' : toggle;
  const closeSheet = () => setOpenSheet(null);

  async function confirmAction(): Promise<void> {
    try {
      if (action === 'delete') {
        await deletion.mutateAsync(building.id);
        navigation.goBack();
      } else {
        await update.mutateAsync({ active: action === 'reactivate' });
      }
      closeSheet();
      showToast(t(`building.${action}.result`, { label }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const actions: SheetAction[] = [
    {
      label: t('actions.rename'),
      icon: 'create',
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: t(`actions.${toggle}`),
      icon: building.active ? 'pause-circle' : 'play-circle',
      iconColor: building.active ? 'noBin' : 'success',
      onPress: () => setOpenSheet(toggle),
    },
  ];
  if (!building.property.hasHistory) {
    actions.push({
      label: t('actions.delete'),
      icon: 'trash',
      destructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('building.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={label}
        actions={actions}
        onClose={closeSheet}
      />
      <RenameSheet
        visible={openSheet === 'rename'}
        title={t('building.renameTitle')}
        label={t('building.label')}
        name={building.label}
        maxLength={MAX_NAME_LENGTH}
        onRename={name => update.mutateAsync({ label: name })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === action}
        destructive={action !== 'reactivate'}
        title={t(`building.${action}.title`, { label })}
        message={t(`building.${action}.message`)}
        confirmLabel={t(`actions.${action}`)}
        loading={update.isPending || deletion.isPending}
        onConfirm={confirmAction}
        onClose={closeSheet}
      />
    </>
  );
}
