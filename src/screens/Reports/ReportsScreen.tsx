import { useState, type ReactElement } from 'react';

import type { ReportFilter } from '../../services/reportQueries';
import type { RootScreenProps } from '../../types/navigation';
import { ReportList } from './components/ReportList';

/** The manager's tab. */
export function ReportsTabScreen(): ReactElement {
  const [filter, setFilter] = useState<ReportFilter>({});
  return (
    <ReportList
      filter={filter}
      onFilterChange={changes => setFilter({ ...filter, ...changes })}
    />
  );
}

/** Opens from Setup and from a notification, whose params are the filter. */
export function ReportsScreen({
  navigation,
  route,
}: RootScreenProps<'NightlyReports'>): ReactElement {
  return (
    <ReportList
      filter={route.params ?? {}}
      onFilterChange={navigation.setParams}
      onBack={navigation.goBack}
    />
  );
}
