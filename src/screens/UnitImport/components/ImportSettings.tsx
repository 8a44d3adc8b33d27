import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, OptionPickerSheet } from '../../../components';
import { RenameSheet } from '../../../components/units/RenameSheet';
import { BUILDING_SOURCES, MAX_NAME_LENGTH } from '../../../domain';
import type {
  ImportOptions,
  ImportPreview,
} from '../../../services/unitImportQueries';
import { buildColumnOptions } from '../columnOptions';

export interface ImportSettingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
}

export function ImportSettings({
  preview,
  options,
  onChangeOptions,
}: ImportSettingsProps): ReactElement {
  const { t } = useTranslation('units');
  const [editedOption, setEditedOption] = useState<keyof ImportOptions | null>(
    null,
  );
  const columns = buildColumnOptions(preview.columnNames, t);
  const hasDefaultBuilding = preview.buildings.some(
    ({ label }) => label === options.defaultBuildingLabel,
  );
  const closeSheet = () => setEditedOption(null);

  function getColumnLabel(columnIndex: number | null): string {
    return (
      columns.find(({ value }) => value === columnIndex)?.label ??
      t('fields.choose', { ns: 'common' })
    );
  }

  return (
    <Card dense>
      <ListRow
        title={t('import.unitColumn')}
        value={getColumnLabel(preview.unitColumnIndex)}
        onPress={() => setEditedOption('unitColumnIndex')}
      />
      <Divider />
      <ListRow
        title={t('import.buildingSource')}
        value={t(`import.sources.${preview.buildingSource}.label`)}
        onPress={() => setEditedOption('buildingSource')}
      />
      {preview.buildingSource === 'column' && (
        <>
          <Divider />
          <ListRow
            title={t('import.buildingColumn')}
            value={getColumnLabel(preview.buildingColumnIndex)}
            onPress={() => setEditedOption('buildingColumnIndex')}
          />
        </>
      )}
      {hasDefaultBuilding && (
        <>
          <Divider />
          <ListRow
            title={t('import.defaultBuilding')}
            value={options.defaultBuildingLabel}
            onPress={() => setEditedOption('defaultBuildingLabel')}
          />
        </>
      )}
      <OptionPickerSheet
        visible={editedOption === 'unitColumnIndex'}
        title={t('import.unitColumn')}
        options={columns}
        value={preview.unitColumnIndex}
        onChange={unitColumnIndex => onChangeOptions({ unitColumnIndex })}
        onClose={closeSheet}
      />
      <OptionPickerSheet
        visible={editedOption === 'buildingSource'}
        title={t('import.buildingSource')}
        options={BUILDING_SOURCES.map(value => ({
          value,
          label: t(`import.sources.${value}.label`),
          description: t(`import.sources.${value}.example`),
        }))}
        value={preview.buildingSource}
        onChange={buildingSource => onChangeOptions({ buildingSource })}
        onClose={closeSheet}
      />
      <OptionPickerSheet
        visible={editedOption === 'buildingColumnIndex'}
        title={t('import.buildingColumn')}
        options={columns}
        value={preview.buildingColumnIndex}
        onChange={buildingColumnIndex =>
          onChangeOptions({ buildingSource: 'column', buildingColumnIndex })
        }
        onClose={closeSheet}
      />
      <RenameSheet
        visible={editedOption === 'defaultBuildingLabel'}
        title={t('import.defaultBuilding')}
        label={t('building.label')}
        hint={t('import.defaultBuildingHint')}
        name={options.defaultBuildingLabel}
        maxLength={MAX_NAME_LENGTH}
        onRename={defaultBuildingLabel =>
          onChangeOptions({ defaultBuildingLabel })
        }
        onClose={closeSheet}
      />
    </Card>
  );
}
