import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ItemList,
  Row,
  SectionTitle,
  StatCard,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { IgnoredRows } from './IgnoredRows';
import { ImportSettings, type ImportSettingsProps } from './ImportSettings';
import { PreviewBuilding } from './PreviewBuilding';

export function PreviewList(props: ImportSettingsProps): ReactElement {
  const { t } = useTranslation('units');
  const { formatNumber } = useFormatters();
  const { buildings, addedUnitCount, ignoredRowCounts } = props.preview;
  const unitCount = buildings.flatMap(building => building.unitNumbers).length;
  const existingCount = unitCount - addedUnitCount;
  const duplicateCount =
    ignoredRowCounts.find(({ reason }) => reason === 'duplicate')?.rowCount ??
    0;
  return (
    <ItemList
      data={buildings}
      keyExtractor={building => building.label}
      renderItem={({ item }) => <PreviewBuilding building={item} />}
      ListHeaderComponent={
        <>
          <Row>
            <StatCard
              label={t('import.units')}
              value={formatNumber(unitCount)}
            />
            <StatCard
              label={t('import.buildings')}
              value={formatNumber(buildings.length)}
            />
          </Row>
          {existingCount > 0 && (
            <Banner message={t('import.existing', { count: existingCount })} />
          )}
          {buildings.length === 1 && duplicateCount > 0 && (
            <Banner
              tone="warning"
              message={t('import.repeated', { count: duplicateCount })}
            />
          )}
          <ImportSettings {...props} />
          <IgnoredRows preview={props.preview} />
          {buildings.length > 0 && <SectionTitle title={t('import.found')} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          compact
          icon="search-outline"
          color="warning"
          title={t('import.noUnitsTitle')}
          message={t('import.noUnitsMessage')}
        />
      }
    />
  );
}
