import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailRow,
  Divider,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components';
import { addServiceDays, DAYS_PER_WEEK } from '../../domain';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useFormatters } from '../../i18n';
import { useOwnShifts } from '../../services/shiftQueries';
import type { RootScreenProps } from '../../types/navigation';
import { ShiftCard } from './components/ShiftCard';
import { sumWeekDurationMs } from './shiftDuration';

export function OwnShiftsScreen({
  navigation,
}: RootScreenProps<'OwnShifts'>): ReactElement {
  const { t } = useTranslation('account');
  const { formatDuration } = useFormatters();
  const query = useOwnShifts();
  const today = useCompanyDate();
  const shifts = query.data?.pages.flatMap(page => page.items) ?? [];
  const formatWeekTotal = (date: string): string =>
    formatDuration(sumWeekDurationMs(shifts, date));
  return (
    <Screen layout="list" title={t('shifts.title')} onBack={navigation.goBack}>
      <PagedList
        query={query}
        keyExtractor={shift => shift.id}
        renderItem={({ item }) => <ShiftCard shift={item} />}
        header={
          shifts.length > 0 ? (
            <>
              <Card dense>
                <ListRow
                  icon="time"
                  titleVariant="headline"
                  titleColor="primary"
                  title={formatWeekTotal(today)}
                  subtitle={t('shifts.thisWeek')}
                />
                <Divider />
                <DetailRow
                  label={t('shifts.lastWeek')}
                  value={formatWeekTotal(addServiceDays(today, -DAYS_PER_WEEK))}
                />
              </Card>
              <SectionTitle title={t('shifts.recent')} />
            </>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t('shifts.emptyTitle')}
            message={t('shifts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
