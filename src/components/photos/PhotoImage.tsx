import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PhotoImageProps {
  uri: string;
  accessibilityLabel: string;
  resizeMode: 'cover' | 'contain';
  /** Adds a message to the failure icon. */
  showFailureMessage?: boolean;
  onError?: () => void;
}

/** Fills its parent with a photo, drawn over a placeholder icon that is visible while it loads. */
export function PhotoImage({
  uri,
  accessibilityLabel,
  resizeMode,
  showFailureMessage = false,
  onError,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  // Storing the URI resets the failure when a list recycles the row or a signed URL is renewed.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.unavailable')}
        style={styles.container}
      >
        <Icon name="cloud-offline-outline" color="textMuted" />
        {showFailureMessage && (
          <Text color="textMuted">{t('photos.unavailable')}</Text>
        )}
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Icon name="image-outline" color="textDisabled" />
      <Image
        accessible
        role="img"
        aria-label={accessibilityLabel}
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode={resizeMode}
        onError={() => {
          setFailedUri(uri);
          onError?.();
        }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
