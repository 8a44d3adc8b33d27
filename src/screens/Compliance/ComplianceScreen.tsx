import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  EmptyState,
  IconButton,
  QueryBoundary,
  Screen,
  Skeleton,
  useToast,
} from '../../components';
import { PropertyFilterChip } from '../../components/pickers/PropertyFilterChip';
import { radii } from '../../constants/theme';
import { getComplianceRanges } from '../../domain';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import {
  useCompliance,
  useShareComplianceCsv,
} from '../../services/complianceQueries';
import { useAllProperties } from '../../services/propertyQueries';
import type { RootScreenProps } from '../../types/navigation';
import { CompletionCard } from './components/CompletionCard';
import { RangeFilter } from './components/RangeFilter';
import { ServiceFigures } from './components/ServiceFigures';
import { Violations } from './components/Violations';

export function ComplianceScreen({
  navigation,
  route,
}: RootScreenProps<'Compliance'>): ReactElement {
  const { t } = useTranslation(['reports', 'analytics']);
  const { showErrorToast } = useToast();
  const { propertyId } = route.params;
  const today = useCompanyDate();
  const [range, setRange] = useState(getComplianceRanges(today).fourWeeks);
  const properties = useAllProperties().data ?? [];
  const query = useCompliance(propertyId, range);
  const shareCsv = useShareComplianceCsv(propertyId);
  return (
    <Screen
      title={t('compliance.title')}
      subtitle={properties.length === 1 ? properties[0]?.name : undefined}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('analytics:export.title')}
          loading={shareCsv.isPending}
          onPress={() => shareCsv.mutate(range, { onError: showErrorToast })}
        />
      }
      headerContent={
        <ChipRow>
          <PropertyFilterChip
            properties={properties}
            value={propertyId}
            onChange={id => navigation.setParams({ propertyId: id })}
          />
          <RangeFilter range={range} today={today} onChange={setRange} />
        </ChipRow>
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={260} radius={radii.card} />
            <Skeleton height={116} radius={radii.card} />
            <Skeleton height={116} radius={radii.card} />
          </>
        }
        isEmpty={summary =>
          summary.series.length === 0 && summary.violationCount === 0
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('compliance.empty.title')}
            message={t('compliance.empty.message')}
          />
        }
      >
        {summary => (
          <>
            <CompletionCard summary={summary} />
            <ServiceFigures summary={summary} />
            <Violations summary={summary} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
