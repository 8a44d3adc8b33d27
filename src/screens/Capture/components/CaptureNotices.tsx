import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { ReturnVisitBanner } from '../../../components/route/ReturnVisitBanner';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { needsVisit } from '../../../utils/routeProgress';
import type { CaptureSequence } from '../hooks/useCaptureSequence';
import { BuildingNotice } from './BuildingNotice';

interface CaptureNoticesProps {
  unit: RouteUnit;
  units: RouteUnit[];
  sequence: CaptureSequence;
  /** A result reaches `unit` just before the sequence advances, and must not show as a retake. */
  isRecording: boolean;
}

export function CaptureNotices({
  unit,
  units,
  sequence,
  isRecording,
}: CaptureNoticesProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { formatPickupReason, formatShortName } = useFormatters();
  const { exception } = sequence;
  const teammateName = unit.pickup?.teammateName;
  return (
    <>
      {sequence.isNewBuilding && (
        <BuildingNotice
          unit={unit}
          lastUnit={sequence.lastUnit}
          units={units}
        />
      )}
      <ReturnVisitBanner unit={unit} />
      {exception && (
        <Banner
          tone="warning"
          icon="camera"
          title={t(`exceptionPhoto.${exception.status}`)}
          message={formatPickupReason(exception.reason)}
          action={{
            label: t('common:actions.cancel'),
            onPress: () => sequence.selectUnit(unit.id),
          }}
        />
      )}
      {!exception && !isRecording && !needsVisit(unit) && (
        <Banner
          icon={teammateName ? 'people' : 'refresh'}
          message={
            teammateName
              ? t('doneByTeammate', { name: formatShortName(teammateName) })
              : t('replacesResult')
          }
          action={{
            label: teammateName ? t('nextUnit') : t('common:actions.cancel'),
            onPress: sequence.leaveUnit,
          }}
        />
      )}
    </>
  );
}
