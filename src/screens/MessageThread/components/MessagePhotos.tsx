import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail, Row } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { ThreadEntry } from '../threadEntries';

interface MessagePhotosProps {
  photos: ThreadEntry['photos'];
  onPress: (photoIndex: number) => void;
}

export function MessagePhotos({
  photos,
  onPress,
}: MessagePhotosProps): ReactElement {
  const { t } = useTranslation('camera');
  return (
    <Row wrap gap={spacing.xs}>
      {photos.map(({ thumbnailUri }, index) => (
        <PhotoThumbnail
          key={thumbnailUri}
          uri={thumbnailUri}
          accessibilityLabel={t('attachments.photo', { position: index + 1 })}
          size={photos.length === 1 ? '100%' : '49%'}
          aspectRatio={4 / 3}
          onPress={() => onPress(index)}
        />
      ))}
    </Row>
  );
}
