import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { ActionSheet, type SheetAction } from './overlays/ActionSheet';

interface CsvExportButtonProps {
  /** Names the exported period. */
  subtitle: string;
  /** One action for each file that can be exported. */
  actions: SheetAction[];
  isExporting: boolean;
}

export function CsvExportButton({
  subtitle,
  actions,
  isExporting,
}: CsvExportButtonProps): ReactElement {
  const { t } = useTranslation('analytics');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        accessibilityLabel={t('export.title')}
        loading={isExporting}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('export.title')}
        subtitle={subtitle}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
