import { memo, type ReactElement } from 'react';

import { SectionTitle } from '../../../components';
import { countDoneUnits } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { RouteBuilding } from '../../../sync/assignmentOverlay';
import { styles } from '../styles';

function BuildingHeaderContent({
  building: { label, counts },
}: {
  building: RouteBuilding;
}): ReactElement {
  const { formatBuildingLabel } = useFormatters();
  return (
    <SectionTitle
      title={formatBuildingLabel(label)}
      detail={`${countDoneUnits(counts)} / ${counts.unitCount}`}
      style={styles.buildingHeader}
    />
  );
}

export const BuildingHeader = memo(BuildingHeaderContent);
