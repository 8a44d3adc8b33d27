import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '../constants/theme';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface BadgeAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

function useBadgeAppearance(): BadgeAppearance {
  const { t } = useTranslation('sync');
  const { unsentCount, failedCount, unreadableCount, pause } = useSyncStatus();
  if (failedCount > 0) {
    const label = t('badge.failed', { count: failedCount });
    return { label, icon: 'alert-circle', color: 'error' };
  }
  if (unsentCount > 0) {
    const label = t('badge.unsent', { count: unsentCount });
    const icon = pause ? 'cloud-offline' : 'cloud-upload';
    return { label, icon, color: 'warning' };
  }
  if (unreadableCount > 0) {
    const label = t('badge.unreadable', { count: unreadableCount });
    return { label, icon: 'warning', color: 'warning' };
  }
  return { label: t('badge.synced'), icon: 'cloud-done', color: 'success' };
}

/** Opens the Sync screen. It reads the queue itself, so an upload does not re-render the screen around it. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const appearance = useBadgeAppearance();
  return (
    <Touchable
      aria-label={appearance.label}
      accessibilityHint={t('badge.hint')}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Chip {...appearance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.porterTarget, justifyContent: 'center' },
});
