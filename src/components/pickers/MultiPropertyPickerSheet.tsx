import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../i18n';
import type { Property } from '../../types/api';
import type { ModalControlProps } from '../overlays/ModalLayer';
import type { QueryState } from '../states/QueryBoundary';
import { MultiOptionPickerSheet } from './OptionPickerSheet';

interface MultiPropertyPickerSheetProps extends ModalControlProps {
  title: string;
  query: QueryState<Property[]>;
  values: readonly string[];
  onChange: (propertyIds: string[]) => void;
}

/** Picks several properties, and says so while `query` is loading, offline or failed. */
export function MultiPropertyPickerSheet({
  query,
  ...sheetProps
}: MultiPropertyPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const pendingMessage = t(
    query.fetchStatus === 'paused' ? 'states.offlineMessage' : 'states.loading',
  );
  const unavailableMessage = query.error
    ? getErrorMessage(query.error)
    : pendingMessage;
  return (
    <MultiOptionPickerSheet
      {...sheetProps}
      options={(query.data ?? []).map(({ id, name, address }) => ({
        value: id,
        label: name,
        description: address,
      }))}
      emptyMessage={query.data ? undefined : unavailableMessage}
    />
  );
}
