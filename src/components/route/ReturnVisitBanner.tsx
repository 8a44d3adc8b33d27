import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteUnit } from '../../hooks/useOpenAssignment';
import { useFormatters } from '../../i18n';
import { Banner } from '../Banner';

/** Renders nothing unless `unit` has an open return visit. */
export function ReturnVisitBanner({
  unit,
}: {
  unit: RouteUnit;
}): ReactElement | null {
  const { t } = useTranslation('routeRun');
  const { formatBuildingLabel } = useFormatters();
  return (
    unit.returnVisit && (
      <Banner
        icon="return-down-back"
        title={t('returnVisit.title', {
          number: unit.number,
          building: formatBuildingLabel(unit.buildingLabel),
        })}
        message={unit.returnVisit.note || t('returnVisit.photoRequired')}
      />
    )
  );
}
