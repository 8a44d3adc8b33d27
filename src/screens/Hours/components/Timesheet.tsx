import { Fragment, type ReactElement } from 'react';

import { Divider, QueryBoundary, SkeletonList } from '../../../components';
import { useTimesheet } from '../../../services/hoursQueries';
import { TimesheetRow } from './TimesheetRow';

export function Timesheet({
  date,
  porterId,
}: {
  date: string;
  porterId: string;
}): ReactElement {
  const query = useTimesheet({ date, porterId });
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList shape="row" />}>
      {({ items, timezone }) =>
        items.map(shift => (
          <Fragment key={shift.id}>
            <Divider />
            <TimesheetRow shift={shift} timezone={timezone} />
          </Fragment>
        ))
      }
    </QueryBoundary>
  );
}
