import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, UnitResultGrid } from '../../../components';
import { useUnitResults } from '../../../services/archiveQueries';

interface PropertyPhotosProps {
  propertyId: string;
  date: string | undefined;
  onClearDate: () => void;
}

export function PropertyPhotos({
  propertyId,
  date,
  onClearDate,
}: PropertyPhotosProps): ReactElement {
  const { t } = useTranslation('archive');
  const query = useUnitResults({ propertyId, date, filter: 'photos' });
  return (
    <UnitResultGrid
      query={query}
      empty={
        <EmptyState
          icon="images-outline"
          title={t(date ? 'noPhotos.dateTitle' : 'noPhotos.title')}
          message={t('noPhotos.message')}
          action={
            date
              ? { label: t('noPhotos.action'), onPress: onClearDate }
              : undefined
          }
        />
      }
    />
  );
}
