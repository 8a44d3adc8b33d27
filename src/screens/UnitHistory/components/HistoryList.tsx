import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  DateFilterChip,
  EmptyState,
  PagedList,
  SectionTitle,
  SkeletonList,
} from '../../../components';
import { useNow } from '../../../hooks/useNow';
import {
  useUnitHistory,
  type ArchiveUnit,
} from '../../../services/archiveQueries';
import { useReturnVisits } from '../../../services/returnVisitQueries';
import { getCalendarDate } from '../../../utils/calendarDate';
import { HistoryCard } from './HistoryCard';

const PAGE_SIZE = 21;

interface HistoryListProps {
  unit: ArchiveUnit;
  endDate: string | undefined;
  onEndDateChange: (endDate: string | undefined) => void;
}

export function HistoryList({
  unit,
  endDate,
  onEndDateChange,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation('archive');
  const today = getCalendarDate(useNow(), unit.timezone);
  const query = useUnitHistory(unit, { endDate, limit: PAGE_SIZE });
  const openVisit = useReturnVisits({
    propertyId: unit.propertyId,
    unitId: unit.id,
    status: 'open',
  }).data?.pages[0]?.items[0];
  return (
    <PagedList
      query={query}
      keyExtractor={entry => entry.serviceDate}
      renderItem={({ item }) => (
        <HistoryCard entry={item} timezone={unit.timezone} />
      )}
      skeleton={<SkeletonList shape="row" />}
      header={
        <>
          {!unit.active && <Banner message={t('history.inactive')} />}
          {openVisit && (
            <Banner
              tone="warning"
              icon="return-up-back"
              message={t('returnVisit.openNotice')}
            />
          )}
          <SectionTitle
            title={t('history.dates')}
            trailing={
              <DateFilterChip
                emptyLabel={t('history.latest')}
                today={today}
                maxDate={today}
                value={endDate}
                onChange={onEndDateChange}
              />
            }
          />
        </>
      }
      empty={
        <EmptyState
          compact
          icon="moon-outline"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      }
    />
  );
}
