import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { Button, EmptyState, type SheetAction } from '../../../components';
import {
  CameraAccessState,
  CameraErrorState,
} from '../../../components/camera/CameraStates';
import { ClockOutSheet } from '../../../components/route/ClockOutSheet';
import { RouteChangeBanner } from '../../../components/route/RouteChangeBanner';
import {
  UnitSheets,
  type UnitSelection,
} from '../../../components/route/UnitSheets';
import { useClockOut } from '../../../hooks/useClockOut';
import { useLocationWatch } from '../../../hooks/useLocationFix';
import type {
  OpenAssignment,
  RouteUnit,
} from '../../../hooks/useOpenAssignment';
import { usePermission } from '../../../hooks/usePermission';
import { usePreference } from '../../../hooks/usePreference';
import { listUnits } from '../../../utils/routeProgress';
import { useCaptureRecorder } from '../hooks/useCaptureRecorder';
import {
  useCaptureSequence,
  type CaptureTarget,
} from '../hooks/useCaptureSequence';
import { useUnitAnnouncement } from '../hooks/useUnitAnnouncement';
import { styles } from '../styles';
import { ExceptionControls, ShutterControls } from './CaptureControls';
import { CaptureHeader } from './CaptureHeader';
import { CaptureLayout } from './CaptureLayout';
import { CaptureNotices } from './CaptureNotices';
import { CaptureStatusLine } from './CaptureStatusLine';
import { LastResultBar } from './LastResultBar';

const DEFAULT_NO_BIN_RESULT = {
  status: 'no_bin',
  reason: 'nothing_at_door',
} as const;

interface CaptureSessionProps {
  assignment: OpenAssignment;
  initialTarget: CaptureTarget;
}

export function CaptureSession({
  assignment,
  initialTarget,
}: CaptureSessionProps): ReactElement {
  const { t } = useTranslation(['capture', 'routeRun']);
  const navigation = useNavigation();
  const { CameraView } = useDependencies();
  const [isReversed] = usePreference('isWalkingOrderReversed');
  const units = listUnits(assignment.buildings, isReversed);
  const sequence = useCaptureSequence(units, initialTarget);
  const { unit, lastUnit, followingUnit } = sequence;
  const permission = usePermission('camera');
  const isCameraNeeded = unit !== null && permission.status === 'granted';
  const recorder = useCaptureRecorder(assignment, sequence, isCameraNeeded);
  const { camera, isRecording, failureMessage } = recorder;
  const clockOut = useClockOut(assignment);
  const [selection, setSelection] = useState<UnitSelection | null>(null);
  const isPermissionMissing =
    permission.status !== null && permission.status !== 'granted';
  const isCameraAvailable = !isPermissionMissing && !camera.hasFailed;
  const hasViewfinder = isCameraNeeded && !camera.hasFailed;
  const isLocked = sequence.isLocked || isRecording;
  useLocationWatch();
  useUnitAnnouncement(sequence);

  function renderUnitControls(target: RouteUnit): ReactElement {
    if (!isCameraAvailable) {
      return (
        <ExceptionControls
          isLocked={isLocked}
          onSelect={exceptionStatus =>
            setSelection({ unitId: target.id, exceptionStatus })
          }
        />
      );
    }
    return (
      <ShutterControls
        unitNumber={target.number}
        isLocked={isLocked}
        canCapture={camera.canCapture}
        onCapture={() => recorder.recordWithPhoto(target)}
        onNoBin={() =>
          target.returnVisit
            ? sequence.selectUnit(target.id, DEFAULT_NO_BIN_RESULT)
            : recorder.recordWithoutPhoto(target, DEFAULT_NO_BIN_RESULT)
        }
        onMore={() => setSelection({ unitId: target.id })}
      />
    );
  }

  const leaveAction: SheetAction = {
    icon: 'arrow-forward',
    label: t('later'),
    description: t('laterHint'),
    disabled: followingUnit === null,
    onPress: sequence.leaveUnit,
  };

  return (
    <CaptureLayout
      viewfinder={
        hasViewfinder && (
          <CameraView
            {...camera.viewProps}
            accessibilityLabel={t('viewfinder', { number: unit.number })}
            style={styles.viewfinder}
          />
        )
      }
      header={
        <CaptureHeader
          unit={unit}
          units={units}
          hasTorch={hasViewfinder}
          onClose={navigation.goBack}
        />
      }
      failureMessage={failureMessage}
      lastResult={
        lastUnit &&
        lastUnit !== unit && (
          <LastResultBar
            unit={lastUnit}
            disabled={isRecording}
            onChange={() => setSelection({ unitId: lastUnit.id })}
          />
        )
      }
      controls={
        unit ? (
          <>
            {renderUnitControls(unit)}
            <CaptureStatusLine followingUnit={followingUnit} />
          </>
        ) : (
          <Button
            size="large"
            icon="log-out-outline"
            label={t('routeRun:clockOut.action')}
            disabled={isLocked}
            loading={clockOut.isSaving}
            onPress={clockOut.requestClockOut}
          />
        )
      }
    >
      {unit ? (
        <>
          <RouteChangeBanner assignment={assignment} />
          <CaptureNotices
            unit={unit}
            units={units}
            sequence={sequence}
            isRecording={isRecording}
          />
          {isPermissionMissing && (
            <CameraAccessState
              compact
              permission={permission}
              message={t('cameraRequired')}
            />
          )}
          {!isPermissionMissing && camera.hasFailed && (
            <CameraErrorState compact onRetry={camera.restartCamera} />
          )}
        </>
      ) : (
        <EmptyState
          icon="checkmark-done"
          color="success"
          title={t('complete.title')}
          message={t('complete.message', { count: units.length })}
        />
      )}
      <UnitSheets
        assignment={assignment}
        selection={selection}
        isCameraAvailable={isCameraAvailable}
        leadingActions={
          selection?.unitId === unit?.id ? [leaveAction] : undefined
        }
        onSelectionChange={setSelection}
        onOpenCamera={sequence.selectUnit}
        onRecord={recorder.recordWithoutPhoto}
      />
      <ClockOutSheet clockOut={clockOut} />
    </CaptureLayout>
  );
}
