import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  ChipRow,
  DateFilterChip,
  EmptyState,
  PagedList,
  Screen,
} from '../../../components';
import { PropertyFilterChip } from '../../../components/pickers/PropertyFilterChip';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import { useAllProperties } from '../../../services/propertyQueries';
import {
  useReports,
  type NightlyReport,
  type ReportFilter,
} from '../../../services/reportQueries';
import { ComplianceLink } from './ComplianceLink';
import { FailureBanners } from './FailureBanners';
import { ReportCard } from './ReportCard';
import { ReportDetails } from './ReportDetails';

interface ReportListProps {
  filter: ReportFilter;
  onFilterChange: (changes: ReportFilter) => void;
  onBack?: () => void;
}

export function ReportList({
  filter,
  onFilterChange,
  onBack,
}: ReportListProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatServiceDate } = useFormatters();
  const { role } = useCurrentUser();
  const today = useCompanyDate();
  const [selectedId, setSelectedId] = useState<string>();
  const query = useReports(filter);
  const properties = useAllProperties().data ?? [];
  const onlyProperty = properties.length === 1 ? properties[0] : undefined;
  const compliancePropertyId = filter.propertyId ?? properties[0]?.id;
  const selectedReport = query.data?.pages
    .flatMap(page => page.items)
    .find(report => report.id === selectedId);

  const emptyState = filter.date ? (
    <EmptyState
      icon="calendar-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{
        label: t('noMatch.action'),
        onPress: () => onFilterChange({ date: undefined }),
      }}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Screen
      layout="list"
      title={t('title')}
      subtitle={onlyProperty?.name}
      onBack={onBack}
      headerContent={
        <ChipRow>
          <PropertyFilterChip
            properties={properties}
            value={filter.propertyId}
            onChange={propertyId => onFilterChange({ propertyId })}
            onClear={() => onFilterChange({ propertyId: undefined })}
          />
          <DateFilterChip
            emptyLabel={t('allDates')}
            today={today}
            maxDate={today}
            value={filter.date}
            onChange={date => onFilterChange({ date })}
          />
        </ChipRow>
      }
    >
      <PagedList<NightlyReport>
        query={query}
        keyExtractor={report => report.id}
        empty={emptyState}
        header={
          <>
            {role === 'admin' && (
              <FailureBanners propertyId={filter.propertyId} />
            )}
            {compliancePropertyId !== undefined && (
              <ComplianceLink propertyId={compliancePropertyId} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            showsProperty={!onlyProperty && !filter.propertyId}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
      <BottomSheet
        scrollable
        visible={selectedReport !== undefined}
        title={
          selectedReport
            ? formatServiceDate(selectedReport.serviceDate, 'long')
            : ''
        }
        subtitle={selectedReport?.propertyName}
        onClose={() => setSelectedId(undefined)}
      >
        {selectedReport && (
          <ReportDetails
            report={selectedReport}
            onClose={() => setSelectedId(undefined)}
          />
        )}
      </BottomSheet>
    </Screen>
  );
}
