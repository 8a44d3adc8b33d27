import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  OutcomeRow,
  PagedList,
  SkeletonList,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import {
  useUnitSearch,
  type UnitMatch,
  type UnitSearchQuery,
} from '../../../services/archiveQueries';

interface UnitMatchCardProps {
  unit: UnitMatch;
  date: string | undefined;
}

function UnitMatchCard({ unit, date }: UnitMatchCardProps): ReactElement {
  const { t } = useTranslation('archive');
  const { formatServiceDate, formatUnitLocation } = useFormatters();
  const navigation = useNavigation();
  const { pickup } = unit;
  return (
    <Card
      onPress={() =>
        navigation.navigate('UnitHistory', { unitId: unit.id, endDate: date })
      }
    >
      <OutcomeRow
        title={formatUnitLocation(unit)}
        outcome={pickup?.status ?? null}
        outcomeDetail={
          pickup && formatServiceDate(pickup.serviceDate, 'medium')
        }
        description={
          pickup ? unit.propertyName : `${unit.propertyName} · ${t('noRecord')}`
        }
        photo={pickup?.photo}
      />
    </Card>
  );
}

export function UnitMatches({
  search,
}: {
  search: UnitSearchQuery;
}): ReactElement {
  const { t } = useTranslation('archive');
  const query = useUnitSearch(search);
  return (
    <PagedList
      query={query}
      keyExtractor={unit => unit.id}
      renderItem={({ item }) => (
        <UnitMatchCard unit={item} date={search.date} />
      )}
      keyboardDismissMode="on-drag"
      skeleton={<SkeletonList shape="row" />}
      empty={
        <EmptyState
          compact
          icon="search"
          title={t('noUnits.title', { unitNumber: search.number })}
          message={t('noUnits.message')}
        />
      }
    />
  );
}
