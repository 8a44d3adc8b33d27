import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../adapters/DependenciesProvider';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../domain';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('camera');
  const borderColor = useTheme().colors.primary;
  return (
    <Touchable
      aria-label={t('attachments.add')}
      onPress={() => onPress()}
      style={[styles.tile, styles.addTile, { borderColor }]}
    >
      <Icon name="camera" size={28} color="primary" />
      <Text
        variant="bodyStrong"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      >
        {t('attachments.add')}
      </Text>
    </Touchable>
  );
}

interface PhotoAttachmentsProps<Photo> {
  photos: readonly Photo[];
  onRemove: (photo: Photo) => void;
  /** Adds an "Add photo" tile while there is room for another photo. */
  onAdd?: () => void;
  columnCount?: number;
}

/** The photos of a draft. Pressing one shows it full screen, where it can be removed. */
export function PhotoAttachments<Photo extends { relativePath: string }>({
  photos,
  onRemove,
  onAdd,
  columnCount = 3,
}: PhotoAttachmentsProps<Photo>): ReactElement {
  const { t } = useTranslation('camera');
  const { photoFiles } = useDependencies();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  // Rounded down, so that floating-point error cannot wrap the last column.
  const cellStyle = [
    styles.cell,
    { width: `${Math.floor(1000 / columnCount) / 10}%` } as const,
  ];
  const viewerPhotos = photos.map((photo, index) => ({
    photo,
    uri: photoFiles.resolveUri(photo.relativePath),
    title: t('attachments.photo', { position: index + 1 }),
  }));

  function removePhoto(photo: Photo): void {
    setViewedIndex(null);
    onRemove(photo);
  }

  return (
    <View style={styles.grid}>
      {viewerPhotos.map(({ uri, title }, index) => (
        <View key={uri} style={cellStyle}>
          <PhotoThumbnail
            uri={uri}
            accessibilityLabel={title}
            onPress={() => setViewedIndex(index)}
            style={styles.tile}
          />
        </View>
      ))}
      {onAdd && photos.length < MAX_ATTACHED_PHOTO_COUNT && (
        <View style={cellStyle}>
          <AddPhotoTile onPress={onAdd} />
        </View>
      )}
      <PhotoViewer
        photos={viewerPhotos}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
        renderDetails={({ photo }) => (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('attachments.remove')}
            onPress={() => removePhoto(photo)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { borderRadius: radii.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    paddingHorizontal: spacing.sm,
    borderStyle: 'dashed',
    borderWidth: sizes.border,
  },
});
