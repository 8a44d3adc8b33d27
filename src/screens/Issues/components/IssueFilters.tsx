import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../components';
import { ISSUE_TYPES } from '../../../domain';
import type { IssueFilter } from '../../../services/issueQueries';
import { useAllProperties } from '../../../services/propertyQueries';
import { DateRangeFilter } from './DateRangeFilter';
import { OptionFilter } from './OptionFilter';
import { UnitFilter } from './UnitFilter';

const STATUS_FILTERS: NonNullable<IssueFilter['status']>[] = [
  'unacknowledged',
  'acknowledged',
  'unresolved',
  'resolved',
];

interface IssueFiltersProps {
  filter: IssueFilter;
  onChange: (changes: IssueFilter) => void;
}

export function IssueFilters({
  filter,
  onChange,
}: IssueFiltersProps): ReactElement {
  const { t } = useTranslation('issues');
  const { data: properties = [] } = useAllProperties();
  return (
    <ChipRow>
      <OptionFilter
        title={t('fields.status')}
        anyLabel={t('filters.anyStatus')}
        options={STATUS_FILTERS.map(value => ({
          value,
          label: t(`statuses.${value}`),
        }))}
        value={filter.status}
        onChange={status => onChange({ status })}
      />
      {(properties.length > 1 || filter.propertyId !== undefined) && (
        <OptionFilter
          title={t('fields.property')}
          anyLabel={t('filters.anyProperty')}
          options={properties.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={filter.propertyId}
          onChange={propertyId => onChange({ propertyId })}
        />
      )}
      <OptionFilter
        title={t('fields.type')}
        anyLabel={t('filters.anyType')}
        options={ISSUE_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
        value={filter.type}
        onChange={type => onChange({ type })}
      />
      <UnitFilter
        value={filter.unitNumber}
        onChange={unitNumber => onChange({ unitNumber })}
      />
      <DateRangeFilter value={filter} onChange={onChange} />
    </ChipRow>
  );
}
