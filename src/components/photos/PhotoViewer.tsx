import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { ModalLayer, useOpenProgress } from '../overlays/ModalLayer';
import { Text } from '../Text';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

export interface ViewerPhoto {
  uri: string;
  /** Shown in the header, and used as the photo's screen-reader label. */
  title: string;
}

interface ViewerContentProps<Photo> {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
  /** Renders metadata or actions below the current photo. */
  renderDetails?: (photo: Photo) => ReactNode;
}

function ViewerContent<Photo extends ViewerPhoto>({
  photos,
  initialIndex,
  onClose,
  renderDetails,
}: ViewerContentProps<Photo>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openProgress = useOpenProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.max(0, Math.min(requestedIndex, lastIndex));
  const photo = photos[index];
  const hasSeveralPhotos = photos.length > 1;

  function moveIndex(indexOffset: number): void {
    setRequestedIndex(index + indexOffset);
  }

  return (
    <Animated.View
      style={[
        styles.viewer,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
        fadeStyle,
      ]}
    >
      <Row gap={spacing.sm} style={styles.header}>
        <IconButton
          icon="close"
          accessibilityLabel={t('actions.close')}
          onPress={onClose}
        />
        <View aria-live="polite" style={styles.titles}>
          <Text role="heading" variant="subtitle" numberOfLines={2}>
            {photo?.title}
          </Text>
          {hasSeveralPhotos && (
            <Text variant="caption" color="textMuted">
              {t('photos.position', {
                position: index + 1,
                total: photos.length,
              })}
            </Text>
          )}
        </View>
        {hasSeveralPhotos && (
          <>
            <IconButton
              icon="chevron-back"
              accessibilityLabel={t('photos.previous')}
              disabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon="chevron-forward"
              accessibilityLabel={t('photos.next')}
              disabled={index === lastIndex}
              onPress={() => moveIndex(1)}
            />
          </>
        )}
      </Row>
      {photo && (
        <ZoomableView key={index} onSwipe={moveIndex}>
          <PhotoImage
            uri={photo.uri}
            accessibilityLabel={photo.title}
            resizeMode="contain"
            showFailureMessage
          />
        </ZoomableView>
      )}
      {photo && renderDetails && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
        >
          {renderDetails(photo)}
        </ScrollView>
      )}
    </Animated.View>
  );
}

interface PhotoViewerProps<Photo> extends Omit<
  ViewerContentProps<Photo>,
  'initialIndex'
> {
  /** The index of the first photo to show, or null while the viewer is closed. */
  initialIndex: number | null;
}

/** Shows photos full screen, with pinch and double-tap zoom, and swipes between them. */
export function PhotoViewer<Photo extends ViewerPhoto>({
  initialIndex,
  ...contentProps
}: PhotoViewerProps<Photo>): ReactElement {
  return (
    <ModalLayer visible={initialIndex !== null} onClose={contentProps.onClose}>
      {initialIndex !== null && (
        <ViewerContent {...contentProps} initialIndex={initialIndex} />
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
  details: { flexGrow: 0, maxHeight: '40%' },
  detailsContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
