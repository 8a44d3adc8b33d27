import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, SectionTitle } from '../../../components';
import { CameraModal } from '../../../components/camera/CameraModal';
import { PhotoAttachments } from '../../../components/photos/PhotoAttachments';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { IssueDraft } from '../../../services/issueDraft';
import type { SavedPhoto } from '../../../sync/queueItem';

interface PhotoFieldProps {
  draft: IssueDraft;
  onCapture: (uri: string) => Promise<void>;
  onRemove: (photo: SavedPhoto) => void;
  error: string | undefined;
}

export function PhotoField({
  draft: { photos, unit },
  onCapture,
  onRemove,
  error,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('issues');
  const { formatUnitLabel } = useFormatters();
  const [isCameraVisible, setIsCameraVisible] = useState(false);
  return (
    <>
      <SectionTitle
        title={t('report.photos')}
        detail={t('report.photoCount', {
          photoCount: photos.length,
          maxCount: MAX_ATTACHED_PHOTO_COUNT,
        })}
      />
      <FieldFrame hideLabel label={t('report.photos')} error={error}>
        <PhotoAttachments
          photos={photos}
          onAdd={() => setIsCameraVisible(true)}
          onRemove={onRemove}
        />
      </FieldFrame>
      <CameraModal
        visible={isCameraVisible}
        onClose={() => setIsCameraVisible(false)}
        title={unit ? formatUnitLabel(unit.number) : t('report.title')}
        onCapture={onCapture}
      />
    </>
  );
}
