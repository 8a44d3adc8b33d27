import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '../../../adapters/localFile';
import {
  Button,
  IconButton,
  QueryBoundary,
  Screen,
  useToast,
} from '../../../components';
import { DEFAULT_BUILDING_LABEL } from '../../../domain';
import { ApiError } from '../../../services/apiErrors';
import {
  useImportPreview,
  useImportUnits,
  type ImportOptions,
  type ImportPreview,
} from '../../../services/unitImportQueries';
import { FileRefusal } from './FileRefusal';
import { PreviewList } from './PreviewList';

/** The statuses with which the server refuses the file itself, so that a retry cannot help. */
const FILE_REFUSAL_STATUSES = [413, 415, 422];

interface ImportReviewProps {
  propertyId: string;
  propertyName: string | undefined;
  file: LocalFile;
  onPickFile: () => void;
}

export function ImportReview({
  propertyId,
  propertyName,
  file,
  onPickFile,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation('units');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const [options, setOptions] = useState<ImportOptions>({
    defaultBuildingLabel: DEFAULT_BUILDING_LABEL,
  });
  const query = useImportPreview(propertyId, file, options);
  const { mutate: importUnits, isPending } = useImportUnits(propertyId);
  const { data: preview, error } = query;
  const isFileRefused =
    error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status);

  function changeOptions(changes: Partial<ImportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  function confirmImport({ buildings }: ImportPreview): void {
    importUnits(buildings, {
      onSuccess({ addedUnitCount }) {
        showToast(t('unit.added', { count: addedUnitCount }));
        navigation.goBack();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      layout="list"
      title={t('import.reviewTitle')}
      subtitle={[propertyName, file.name].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={
        !isFileRefused && (
          <IconButton
            icon="folder-open-outline"
            accessibilityLabel={t('import.chooseOtherFile')}
            onPress={onPickFile}
          />
        )
      }
      footer={
        preview && (
          <Button
            label={
              preview.addedUnitCount > 0
                ? t('import.confirm', { count: preview.addedUnitCount })
                : t('import.nothingNew')
            }
            disabled={preview.addedUnitCount === 0}
            loading={isPending || query.isPlaceholderData}
            onPress={() => confirmImport(preview)}
          />
        )
      }
    >
      {isFileRefused ? (
        <FileRefusal
          error={error}
          onPickFile={onPickFile}
          onPickColumn={unitColumnIndex => changeOptions({ unitColumnIndex })}
        />
      ) : (
        <QueryBoundary query={query}>
          {data => (
            <PreviewList
              preview={data}
              options={options}
              onChangeOptions={changeOptions}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
