import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';
import type { ModalLayerProps } from './ModalLayer';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet has closed, so it may navigate or open a system dialog. */
  onPress: () => void;
  description?: string;
  iconColor?: ColorName;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<ModalLayerProps, 'onDismissed'> {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const selectedAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runSelectedAction}>
      {children}
      <View style={styles.actions}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.destructive ? 'error' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            iconColor={action.destructive ? 'error' : action.iconColor}
            trailing={null}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
