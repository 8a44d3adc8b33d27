import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  QueryBoundary,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../components';
import { useFormatters } from '../../i18n';
import {
  useArchiveUnit,
  type ArchiveUnit,
} from '../../services/archiveQueries';
import type { RootScreenProps } from '../../types/navigation';
import { HistoryList } from './components/HistoryList';
import { IssueList } from './components/IssueList';
import { ReturnVisitList } from './components/ReturnVisitList';
import { ReturnVisitRequest } from './components/ReturnVisitRequest';

const SECTION_NAMES = ['pickups', 'issues', 'returnVisits'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

export function UnitHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'UnitHistory'>): ReactElement {
  const { t } = useTranslation('archive');
  const { formatBuildingLabel, formatUnitLabel } = useFormatters();
  const [sectionName, setSectionName] = useState<SectionName>('pickups');
  const query = useArchiveUnit(route.params.unitId);
  const unit = query.data;

  function renderSection(loadedUnit: ArchiveUnit): ReactElement {
    switch (sectionName) {
      case 'pickups':
        return (
          <HistoryList
            unit={loadedUnit}
            endDate={route.params.endDate}
            onEndDateChange={endDate => navigation.setParams({ endDate })}
          />
        );
      case 'issues':
        return <IssueList unit={loadedUnit} />;
      case 'returnVisits':
        return <ReturnVisitList unit={loadedUnit} />;
    }
  }

  return (
    <Screen
      layout="list"
      title={unit ? formatUnitLabel(unit.number) : t('history.title')}
      subtitle={
        unit &&
        `${unit.propertyName} · ${formatBuildingLabel(unit.buildingLabel)}`
      }
      onBack={navigation.goBack}
      actions={
        unit && (
          <IconButton
            icon="chatbubble-outline"
            accessibilityLabel={t('attachToMessage')}
            onPress={() =>
              navigation.navigate('MessageThread', {
                propertyId: unit.propertyId,
                refUnitId: unit.id,
              })
            }
          />
        )
      }
      headerContent={
        <SegmentedControl
          accessibilityLabel={t('history.title')}
          options={SECTION_NAMES.map(value => ({
            value,
            label: t(`history.sections.${value}`),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
      }
      footer={
        unit?.active && (
          <ReturnVisitRequest
            unit={unit}
            onRequested={() => setSectionName('returnVisits')}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        hideStaleNotice
        skeleton={<SkeletonList shape="row" />}
      >
        {renderSection}
      </QueryBoundary>
    </Screen>
  );
}
