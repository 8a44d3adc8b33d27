import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../adapters/DependenciesProvider';
import type { PickedFile } from '../../adapters/filePicker';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
  useToast,
} from '../../components';
import { MAX_UNIT_LIST_BYTES } from '../../domain';
import { ignoreError } from '../../services/ignoreError';
import { usePropertySetup } from '../../services/propertySetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { ImportReview } from './components/ImportReview';
import { IMPORT_LIMITS } from './importLimits';

const FACTS = [
  { key: 'formats', icon: 'grid', color: 'primary' },
  { key: 'review', icon: 'eye', color: 'accent' },
  { key: 'privacy', icon: 'lock-closed', color: 'success' },
] as const;

export function UnitImportScreen({
  navigation,
  route,
}: RootScreenProps<'UnitImport'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('units');
  const { filePicker } = useDependencies();
  const { showToast, showErrorToast } = useToast();
  const propertyName = usePropertySetup(propertyId).data?.name;
  const [file, setFile] = useState<PickedFile | null>(null);

  // A rent roll holds resident names and rents, so its copy does not outlive this screen.
  useEffect(
    () => () => {
      if (file) {
        filePicker.deleteCopy(file).catch(ignoreError);
      }
    },
    [file, filePicker],
  );

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await filePicker.pickSpreadsheet();
      if (!pickedFile) {
        return;
      }
      if ((pickedFile.sizeBytes ?? 0) > MAX_UNIT_LIST_BYTES) {
        showToast(t('import.tooLarge', IMPORT_LIMITS), 'error');
        filePicker.deleteCopy(pickedFile).catch(ignoreError);
      } else {
        setFile(pickedFile);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (file) {
    return (
      <ImportReview
        key={file.uri}
        propertyId={propertyId}
        propertyName={propertyName}
        file={file}
        onPickFile={pickFile}
      />
    );
  }
  return (
    <Screen
      title={t('import.title')}
      subtitle={propertyName}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="folder-open"
          label={t('import.chooseFile')}
          onPress={pickFile}
        />
      }
    >
      <EmptyState
        icon="document-text-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      >
        <Card dense>
          {FACTS.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              icon={icon}
              iconColor={color}
              title={t(`import.facts.${key}.title`)}
              subtitle={t(`import.facts.${key}.detail`, IMPORT_LIMITS)}
            />
          ))}
        </Card>
      </EmptyState>
    </Screen>
  );
}
