import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  MultiOptionPickerSheet,
  SelectField,
} from '../../../components';
import { applyOrder } from '../../../components/sorting/sortItems';
import { SortList } from '../../../components/sorting/SortList';
import { useBuildingSummary } from '../../../hooks/useBuildingSummary';
import { useFormatters } from '../../../i18n';
import type { Building } from '../../../services/unitSetupQueries';
import type { RouteFieldProps } from '../routeFormSchema';
import { styles } from '../styles';

export function BuildingFields({
  control,
  buildings,
}: RouteFieldProps & { buildings: Building[] }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatBuildingLabel } = useFormatters();
  const { field, fieldState } = useController({
    control,
    name: 'buildingOrder',
  });
  const [openSheet, setOpenSheet] = useState<'selection' | 'order' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const summary = useBuildingSummary(buildings, field.value);

  /** Buildings that are new to the route come last. */
  function getOrderedItems(buildingIds: string[]) {
    const items = buildings
      .filter(building => buildingIds.includes(building.id))
      .map(({ id, label }) => ({
        id,
        name: label,
        title: formatBuildingLabel(label),
      }));
    return applyOrder(items, field.value);
  }

  const routeItems = getOrderedItems(field.value);
  return (
    <>
      <SelectField
        label={t('form.buildings')}
        icon="business-outline"
        value={routeItems.length > 0 ? summary : null}
        error={fieldState.error?.message}
        onPress={() => setOpenSheet('selection')}
      />
      {routeItems.length > 1 && (
        <SelectField
          label={t('form.order')}
          icon="swap-vertical"
          value={routeItems.map(item => item.name).join(' → ')}
          onPress={() => setOpenSheet('order')}
        />
      )}
      <MultiOptionPickerSheet
        visible={openSheet === 'selection'}
        onClose={closeSheet}
        title={t('form.buildings')}
        options={buildings.map(({ id, label, active, unitCount }) => ({
          value: id,
          label: formatBuildingLabel(label),
          description: active
            ? t('common:counts.units', { count: unitCount })
            : t('form.inactiveBuilding'),
        }))}
        values={field.value}
        onChange={ids =>
          field.onChange(getOrderedItems(ids).map(item => item.id))
        }
      />
      <BottomSheet
        visible={openSheet === 'order'}
        onClose={closeSheet}
        title={t('form.order')}
        scrollable={false}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }
      >
        <View style={styles.sortList}>
          <SortList
            items={routeItems}
            onChange={items => field.onChange(items.map(item => item.id))}
          />
        </View>
      </BottomSheet>
    </>
  );
}
