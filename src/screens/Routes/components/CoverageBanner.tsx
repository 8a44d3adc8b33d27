import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import type { PropertySetup } from '../../../services/propertySetupQueries';

export function CoverageBanner({
  property: { archivedAt, unroutedBuildingCount },
}: {
  property: PropertySetup;
}): ReactElement | null {
  const { t } = useTranslation(['schedule', 'errors']);
  if (archivedAt) {
    return <Banner icon="archive" message={t('errors:property_archived')} />;
  }
  if (unroutedBuildingCount > 0) {
    return (
      <Banner
        tone="warning"
        message={t('routes.unrouted', { count: unroutedBuildingCount })}
      />
    );
  }
  return null;
}
