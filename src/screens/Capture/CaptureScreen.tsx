import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { LocationProblemCard } from '../../components/route/LocationProblemCard';
import { ShiftEndedView } from '../../components/route/ShiftEndedView';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useOpenAssignment } from '../../hooks/useOpenAssignment';
import type { RootScreenProps } from '../../types/navigation';
import { CaptureSession } from './components/CaptureSession';

export function CaptureScreen({
  navigation,
  route,
}: RootScreenProps<'Capture'>): ReactElement {
  const { assignmentId, ...initialTarget } = route.params;
  const assignment = useOpenAssignment(assignmentId);
  const locationAccess = useLocationAccess();

  if (assignment === null) {
    return <ShiftEndedView />;
  }
  if (locationAccess.isPermissionMissing) {
    return (
      <Screen title={assignment.property.name} onClose={navigation.goBack}>
        <LocationProblemCard access={locationAccess} />
      </Screen>
    );
  }
  return (
    <CaptureSession assignment={assignment} initialTarget={initialTarget} />
  );
}
