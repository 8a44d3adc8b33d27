import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SERVICE_PORTER_COUNT } from '../../domain';
import { useUnloadedMessage } from '../../hooks/useUnloadedMessage';
import type { Schemas } from '../../types/api';
import type { ModalControlProps } from '../overlays/ModalLayer';
import { useToast } from '../overlays/ToastProvider';
import { MultiOptionPickerSheet } from '../pickers/OptionPickerSheet';
import type { QueryState } from '../states/QueryBoundary';

interface PorterPickerSheetProps extends ModalControlProps {
  portersQuery: QueryState<Schemas['User'][]>;
  title: string;
  subtitle?: string;
  values: readonly string[];
  onChange: (porterIds: string[]) => void;
  describePorter?: (porterId: string) => string;
}

export function PorterPickerSheet({
  portersQuery,
  describePorter,
  onChange,
  ...sheetProps
}: PorterPickerSheetProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { showToast } = useToast();
  const unloadedMessage = useUnloadedMessage(portersQuery);
  const options = (portersQuery.data ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    description: describePorter?.(id),
  }));
  const isSelected = ({ value }: { value: string }) =>
    sheetProps.values.includes(value);

  function applySelection(porterIds: string[]): void {
    if (porterIds.length > MAX_SERVICE_PORTER_COUNT) {
      showToast(
        t('common:validation.maxItems', { maximum: MAX_SERVICE_PORTER_COUNT }),
        'error',
      );
    } else {
      onChange(porterIds);
    }
  }

  return (
    <MultiOptionPickerSheet
      {...sheetProps}
      options={[
        ...options.filter(isSelected),
        ...options.filter(option => !isSelected(option)),
      ]}
      emptyMessage={unloadedMessage ?? t('noPortersYet')}
      onChange={applySelection}
    />
  );
}
