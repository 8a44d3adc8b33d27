import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail, PhotoViewer, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useResolveUrl } from '../../../hooks/useResolveUrl';
import type { DisplayedIssue } from '../../../types/issues';
import { MAIN_PHOTO_ASPECT_RATIO, styles } from '../styles';

const THUMBNAIL_SIZE = 72;

export function IssuePhotos({
  issue,
}: {
  issue: DisplayedIssue;
}): ReactElement {
  const { t } = useTranslation('camera');
  const resolveUrl = useResolveUrl();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = issue.photos.map(({ url, thumbnailUrl }, index) => ({
    index,
    uri: resolveUrl(url),
    thumbnailUri: resolveUrl(thumbnailUrl),
    title: t('attachments.photo', { position: index + 1 }),
  }));
  const [mainPhoto, ...otherPhotos] = photos;

  return (
    <>
      {mainPhoto && (
        <PhotoThumbnail
          uri={mainPhoto.uri}
          accessibilityLabel={mainPhoto.title}
          aspectRatio={MAIN_PHOTO_ASPECT_RATIO}
          onPress={() => setViewedIndex(0)}
          style={styles.mainPhoto}
        />
      )}
      {otherPhotos.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {otherPhotos.map(({ index, thumbnailUri, title }) => (
            <PhotoThumbnail
              key={index}
              uri={thumbnailUri}
              accessibilityLabel={title}
              size={THUMBNAIL_SIZE}
              onPress={() => setViewedIndex(index)}
            />
          ))}
        </Row>
      )}
      <PhotoViewer
        photos={photos}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </>
  );
}
