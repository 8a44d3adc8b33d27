import type { ReactElement } from 'react';

import { QueryBoundary } from '../../../components';
import { SetupChecklist } from '../../../components/SetupChecklist';
import { useSetupStatus } from '../../../services/propertySetupQueries';

/** A company that has finished setup and archived every property starts again at this step. */
const INITIAL_STATUS = { nextStep: 'property', propertyId: null } as const;

export function SetupProgress(): ReactElement {
  const query = useSetupStatus();
  return (
    <QueryBoundary query={query} hideStaleNotice>
      {status => (
        <SetupChecklist status={status.nextStep ? status : INITIAL_STATUS} />
      )}
    </QueryBoundary>
  );
}
