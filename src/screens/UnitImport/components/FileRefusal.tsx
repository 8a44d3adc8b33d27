import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  OptionPickerSheet,
  ScrollBody,
} from '../../../components';
import { useErrorMessage } from '../../../i18n';
import type { ApiError } from '../../../services/apiErrors';
import { buildColumnOptions, UNNAMED_COLUMNS } from '../columnOptions';
import { IMPORT_LIMITS } from '../importLimits';

interface FileRefusalProps {
  error: ApiError;
  onPickFile: () => void;
  onPickColumn: (columnIndex: number) => void;
}

export function FileRefusal({
  error,
  onPickFile,
  onPickColumn,
}: FileRefusalProps): ReactElement {
  const { t } = useTranslation('units');
  const getErrorMessage = useErrorMessage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const needsColumn = error.code === 'unit_column_not_found';
  return (
    <ScrollBody>
      <EmptyState
        icon={needsColumn ? 'help-circle-outline' : 'alert-circle-outline'}
        color={needsColumn ? 'warning' : 'error'}
        title={t(needsColumn ? 'import.columnNeeded' : 'import.refused')}
        message={
          error.code === 'payload_too_large'
            ? t('import.tooLarge', IMPORT_LIMITS)
            : getErrorMessage(error)
        }
      >
        {needsColumn && (
          <Button
            label={t('import.chooseColumn')}
            onPress={() => setIsPickerVisible(true)}
          />
        )}
        <Button
          variant={needsColumn ? 'secondary' : 'primary'}
          icon="folder-open"
          label={t('import.chooseOtherFile')}
          onPress={onPickFile}
        />
      </EmptyState>
      <OptionPickerSheet
        visible={isPickerVisible}
        title={t('import.unitColumn')}
        options={buildColumnOptions(UNNAMED_COLUMNS, t)}
        value={null}
        onChange={onPickColumn}
        onClose={() => setIsPickerVisible(false)}
      />
    </ScrollBody>
  );
}
