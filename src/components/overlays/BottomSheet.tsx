import type { ReactElement } from 'react';

import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export function BottomSheet({
  visible,
  onDismissed,
  ...panelProps
}: ModalLayerProps & SheetPanelProps): ReactElement {
  return (
    <ModalLayer
      visible={visible}
      onClose={panelProps.onClose}
      onDismissed={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}
