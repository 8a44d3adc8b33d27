import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PICKUP_STATUS_APPEARANCE } from '../../constants/pickupStatus';
import type { ExceptionStatus, PickupStatus } from '../../domain';
import type { OpenAssignment, RouteUnit } from '../../hooks/useOpenAssignment';
import type { ResultInput } from '../../hooks/useRecordResult';
import { useFormatters } from '../../i18n';
import type { PickupException } from '../../types/navigation';
import { listAvailableStatuses, listUnits } from '../../utils/routeProgress';
import { ActionSheet, type SheetAction } from '../overlays/ActionSheet';
import { ReasonSheet, type PhotoPolicy } from './ReasonSheet';
import { ReturnVisitBanner } from './ReturnVisitBanner';
import { UnitResultDetails } from './UnitResultDetails';

/** Selects a unit's action sheet or, with `exceptionStatus`, its reason sheet. */
export interface UnitSelection {
  unitId: string;
  exceptionStatus?: ExceptionStatus;
}

interface UnitSheetsProps {
  assignment: OpenAssignment;
  selection: UnitSelection | null;
  isCameraAvailable: boolean;
  /** Replaces the photo action, for the unit that is already in the viewfinder. */
  leadingActions?: SheetAction[];
  onSelectionChange: (selection: UnitSelection | null) => void;
  onOpenCamera: (unitId: string, exception?: PickupException) => void;
  onRecord: (unit: RouteUnit, result: ResultInput) => void;
}

export function UnitSheets({
  assignment: { buildings, property },
  selection,
  isCameraAvailable,
  leadingActions,
  onSelectionChange,
  onOpenCamera,
  onRecord,
}: UnitSheetsProps): ReactElement {
  const { t } = useTranslation(['routeRun', 'common']);
  const { formatBuildingLabel } = useFormatters();
  const navigation = useNavigation();
  const selectedUnit =
    selection && listUnits(buildings).find(({ id }) => id === selection.unitId);
  const exceptionStatus = selection?.exceptionStatus;
  const closeSheet = (): void => onSelectionChange(null);

  function listStatusActions(
    unit: RouteUnit,
    status: PickupStatus,
  ): SheetAction[] {
    if (status === 'collected') {
      const photoAction: SheetAction = {
        icon: 'camera-outline',
        label: t(
          unit.status === 'collected' ? 'unit.retake' : 'unit.takePhoto',
        ),
        onPress: () => onOpenCamera(unit.id),
      };
      return leadingActions ?? (isCameraAvailable ? [photoAction] : []);
    }
    if (status === 'pending') {
      return [
        {
          icon: 'arrow-undo-outline',
          label: t('unit.clear'),
          destructive: true,
          onPress: () => onRecord(unit, { status }),
        },
      ];
    }
    const { outlineIcon, color, labelKey } = PICKUP_STATUS_APPEARANCE[status];
    return [
      {
        icon: outlineIcon,
        iconColor: color,
        label: t(`common:${labelKey}`),
        onPress: () =>
          onSelectionChange({ unitId: unit.id, exceptionStatus: status }),
      },
    ];
  }

  function listActions(unit: RouteUnit): SheetAction[] {
    return [
      ...listAvailableStatuses(unit).flatMap(status =>
        listStatusActions(unit, status),
      ),
      {
        icon: 'alert-circle-outline',
        iconColor: 'warning',
        label: t('unit.report'),
        onPress: () =>
          navigation.navigate('ReportIssue', {
            propertyId: property.id,
            unitId: unit.id,
          }),
      },
    ];
  }

  function getPhotoPolicy(): PhotoPolicy {
    if (!isCameraAvailable) {
      return 'unavailable';
    }
    return selectedUnit?.returnVisit && exceptionStatus === 'no_bin'
      ? 'required'
      : 'optional';
  }

  function submitException(reason: string, includesPhoto: boolean): void {
    if (!selectedUnit || !exceptionStatus) {
      return;
    }
    const exception = { status: exceptionStatus, reason };
    closeSheet();
    if (includesPhoto) {
      onOpenCamera(selectedUnit.id, exception);
    } else {
      onRecord(selectedUnit, exception);
    }
  }

  return (
    <>
      <ActionSheet
        visible={Boolean(selectedUnit && !exceptionStatus)}
        title={t('common:format.unit', { number: selectedUnit?.number })}
        subtitle={formatBuildingLabel(selectedUnit?.buildingLabel ?? '')}
        actions={selectedUnit ? listActions(selectedUnit) : []}
        onClose={closeSheet}
      >
        {selectedUnit && (
          <>
            <ReturnVisitBanner unit={selectedUnit} />
            <UnitResultDetails
              unit={selectedUnit}
              timezone={property.timezone}
            />
          </>
        )}
      </ActionSheet>
      <ReasonSheet
        visible={Boolean(selectedUnit && exceptionStatus)}
        unitNumber={selectedUnit?.number ?? ''}
        status={exceptionStatus ?? 'no_bin'}
        photoPolicy={getPhotoPolicy()}
        onSubmit={submitException}
        onClose={closeSheet}
      />
    </>
  );
}
