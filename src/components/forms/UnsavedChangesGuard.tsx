import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../overlays/ConfirmSheet';

interface UnsavedChangesGuardProps {
  enabled: boolean;
  /** Called when the user has confirmed, before the screen closes. */
  onDiscard?: () => void;
}

/** While `enabled`, asks for confirmation before any navigation removes the enclosing screen. */
export function UnsavedChangesGuard({
  enabled,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const confirmedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  function confirmAction(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  function dispatchConfirmedAction(): void {
    if (confirmedAction.current) {
      onDiscard?.();
      navigation.dispatch(confirmedAction.current);
    }
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      destructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={confirmAction}
      onClose={() => setBlockedAction(null)}
      onDismissed={dispatchConfirmedAction}
    />
  );
}
