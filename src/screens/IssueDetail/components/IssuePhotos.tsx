import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PhotoThumbnail, PhotoViewer } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useResolveUrl } from '../../../hooks/useResolveUrl';
import type { DisplayedIssue } from '../../../types/issues';
import { PHOTO_GAP, styles } from '../styles';

const PORTRAIT_ASPECT_RATIO = 3 / 4;
/** The partly visible photo shows that the row scrolls. */
const MAX_VISIBLE_PHOTO_COUNT = 2.25;

export function IssuePhotos({
  issue,
}: {
  issue: DisplayedIssue;
}): ReactElement {
  const { t } = useTranslation('camera');
  const resolveUrl = useResolveUrl();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = issue.photos.map(({ url }, index) => ({
    uri: resolveUrl(url),
    title: t('attachments.photo', { position: index + 1 }),
  }));
  const visibleCount = Math.min(photos.length, MAX_VISIBLE_PHOTO_COUNT);

  return (
    <>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.photoRow}
        contentContainerStyle={styles.photoRowContent}
      >
        {photos.map(({ uri, title }, index) => (
          <PhotoThumbnail
            key={index}
            uri={uri}
            accessibilityLabel={title}
            size={(rowWidth + PHOTO_GAP) / visibleCount - PHOTO_GAP}
            aspectRatio={visibleCount === 1 ? 1 : PORTRAIT_ASPECT_RATIO}
            onPress={() => setViewedIndex(index)}
            style={styles.photo}
          />
        ))}
      </ScrollView>
      <PhotoViewer
        photos={photos}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </>
  );
}
