import type { ReactElement } from 'react';

import { useUnloadedMessage } from '../../hooks/useUnloadedMessage';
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
  const unloadedMessage = useUnloadedMessage(query);
  return (
    <MultiOptionPickerSheet
      {...sheetProps}
      options={(query.data ?? []).map(({ id, name, address }) => ({
        value: id,
        label: name,
        description: address,
      }))}
      emptyMessage={unloadedMessage}
    />
  );
}
