import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import {
  useCameraCapture,
  type CameraCapture,
} from '../../../components/camera/useCameraCapture';
import type {
  OpenAssignment,
  RouteUnit,
} from '../../../hooks/useOpenAssignment';
import {
  useRecordResult,
  type ResultInput,
} from '../../../hooks/useRecordResult';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useErrorMessage } from '../../../i18n';
import type { CaptureSequence } from './useCaptureSequence';

interface RecordFailure {
  unitId: string | undefined;
  error: unknown;
  hasPhoto: boolean;
}

interface CaptureRecorder {
  camera: CameraCapture;
  isRecording: boolean;
  /** Lasts until a result is saved or the unit changes. */
  failureMessage: string | null;
  recordWithPhoto: (unit: RouteUnit) => void;
  recordWithoutPhoto: (unit: RouteUnit, result: ResultInput) => void;
}

/** Saves results, and advances `sequence` only once a result is on disk. */
export function useCaptureRecorder(
  assignment: OpenAssignment,
  sequence: CaptureSequence,
  isCameraNeeded: boolean,
): CaptureRecorder {
  const getErrorMessage = useErrorMessage();
  const recordResult = useRecordResult(assignment);
  const [failure, setFailure] = useState<RecordFailure | null>(null);
  const unitId = sequence.unit?.id;
  const camera = useCameraCapture(useIsFocused() && isCameraNeeded, error =>
    setFailure({ unitId, error, hasPhoto: true }),
  );
  const { isSaving, runSave } = useSaveAction(error =>
    setFailure({ unitId, error, hasPhoto: false }),
  );
  const describeError = failure?.hasPhoto
    ? camera.describeError
    : getErrorMessage;

  async function saveResult(
    unit: RouteUnit,
    result: ResultInput,
  ): Promise<void> {
    await recordResult(unit, result);
    setFailure(null);
    sequence.handleRecorded(unit, result.status);
  }

  return {
    camera,
    isRecording: isSaving || camera.isCapturing,
    failureMessage:
      failure && failure.unitId === unitId
        ? describeError(failure.error)
        : null,
    recordWithPhoto: unit =>
      camera.capturePhoto(photoUri =>
        saveResult(unit, {
          status: 'collected',
          ...sequence.exception,
          photoUri,
        }),
      ),
    recordWithoutPhoto: (unit, result) =>
      runSave(() => saveResult(unit, result)),
  };
}
