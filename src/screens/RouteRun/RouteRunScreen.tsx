import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../adapters/DependenciesProvider';
import { Banner, ScrollBody } from '../../components';
import { ClockOutSheet } from '../../components/route/ClockOutSheet';
import { IntroductionSheet } from '../../components/route/IntroductionSheet';
import { LocationProblemCard } from '../../components/route/LocationProblemCard';
import { RouteChangeBanner } from '../../components/route/RouteChangeBanner';
import { ShiftEndedView } from '../../components/route/ShiftEndedView';
import {
  UnitSheets,
  type UnitSelection,
} from '../../components/route/UnitSheets';
import { SyncBadge } from '../../components/SyncBadge';
import { useClockOut } from '../../hooks/useClockOut';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useLocationWatch } from '../../hooks/useLocationFix';
import {
  useOpenAssignment,
  type OpenAssignment,
} from '../../hooks/useOpenAssignment';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';
import { useRecordResult } from '../../hooks/useRecordResult';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { PickupException, RootScreenProps } from '../../types/navigation';
import {
  estimateRemainingMs,
  findNextUnit,
  listUnits,
} from '../../utils/routeProgress';
import { RouteFooter } from './components/RouteFooter';
import { RouteProgress } from './components/RouteProgress';
import { ShiftFrame } from './components/ShiftFrame';
import { UnitList } from './components/UnitList';
import { styles } from './styles';

function OpenRoute({
  assignment,
}: {
  assignment: OpenAssignment;
}): ReactElement {
  const { id: assignmentId, property, openShift, buildings } = assignment;
  const { t } = useTranslation('porterHome');
  const navigation = useNavigation();
  const locationAccess = useLocationAccess();
  const cameraStatus = usePermission('camera').status;
  const clockOut = useClockOut(assignment);
  const recordResult = useRecordResult(assignment);
  const { runSave } = useSaveAction();
  const [isReversed] = usePreference('isWalkingOrderReversed');
  const [hasSeenIntroduction, setHasSeenIntroduction] = usePreference(
    'hasSeenIntroduction',
  );
  const [selection, setSelection] = useState<UnitSelection | null>(null);
  const { problem, isPermissionMissing } = locationAccess;
  const units = listUnits(buildings, isReversed);
  const nextUnit = findNextUnit(units);

  useLocationWatch();
  // This screen stays mounted below the camera, so the lock covers both.
  const { keepAwake } = useDependencies();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);

  const openCamera = useCallback(
    (unitId: string, exception?: PickupException) =>
      navigation.navigate('Capture', { assignmentId, unitId, exception }),
    [navigation, assignmentId],
  );

  return (
    <ShiftFrame
      layout="list"
      title={property.name}
      maxTitleLineCount={1}
      clockInAt={openShift.clockInAt}
      onBack={navigation.goBack}
      actions={<SyncBadge />}
      headerContent={
        <RouteProgress
          counts={assignment.counts}
          remainingMs={estimateRemainingMs(units, openShift.clockInAt)}
        />
      }
      footer={
        <RouteFooter
          nextUnit={isPermissionMissing ? null : nextUnit}
          clockOut={clockOut}
          onOpenCamera={openCamera}
          onReport={() =>
            navigation.navigate('ReportIssue', { propertyId: property.id })
          }
        />
      }
    >
      <RouteChangeBanner assignment={assignment} style={styles.notice} />
      {problem !== null && !isPermissionMissing && (
        <Banner
          tone="warning"
          icon="location"
          message={t(`location.${problem}.title`)}
          action={{
            label: t(`location.${problem}.action`),
            onPress: locationAccess.resolveProblem,
          }}
          style={styles.notice}
        />
      )}
      {isPermissionMissing ? (
        <ScrollBody>
          <LocationProblemCard access={locationAccess} />
        </ScrollBody>
      ) : (
        <UnitList
          buildings={buildings}
          nextUnitId={nextUnit?.id}
          timezone={property.timezone}
          onOpenCamera={openCamera}
          onSelect={setSelection}
        />
      )}
      <UnitSheets
        assignment={assignment}
        selection={isPermissionMissing ? null : selection}
        isCameraAvailable={
          cameraStatus !== 'denied' && cameraStatus !== 'blocked'
        }
        onSelectionChange={setSelection}
        onOpenCamera={openCamera}
        onRecord={(unit, result) => runSave(() => recordResult(unit, result))}
      />
      <ClockOutSheet clockOut={clockOut} />
      <IntroductionSheet
        visible={!hasSeenIntroduction}
        onClose={() => setHasSeenIntroduction(true)}
      />
    </ShiftFrame>
  );
}

export function RouteRunScreen({
  route,
}: RootScreenProps<'RouteRun'>): ReactElement {
  const assignment = useOpenAssignment(route.params.assignmentId);
  return assignment ? (
    <OpenRoute assignment={assignment} />
  ) : (
    <ShiftEndedView />
  );
}
