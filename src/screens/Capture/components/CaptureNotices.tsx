import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, IconCircle, Row, Text, useTheme } from '../../../components';
import { ReturnVisitBanner } from '../../../components/route/ReturnVisitBanner';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { needsVisit } from '../../../utils/routeProgress';
import type { CaptureSequence } from '../hooks/useCaptureSequence';
import { styles } from '../styles';

interface CaptureNoticesProps {
  unit: RouteUnit;
  sequence: CaptureSequence;
  /** A result reaches `unit` just before the sequence advances, and must not show as a retake. */
  isRecording: boolean;
}

export function CaptureNotices({
  unit,
  sequence,
  isRecording,
}: CaptureNoticesProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { formatBuildingLabel, formatPickupReason, formatShortName } =
    useFormatters();
  const theme = useTheme();
  const { exception } = sequence;
  const teammateName = unit.pickup?.teammateName;
  return (
    <>
      {sequence.isNewBuilding && (
        <Row
          style={[
            styles.buildingNotice,
            {
              borderColor: theme.colors.primary,
              backgroundColor: theme.selectedBackground,
            },
          ]}
        >
          <IconCircle icon="walk" />
          <View accessible style={styles.fill}>
            <Text variant="caption" color="textMuted">
              {t('nextBuilding')}
            </Text>
            <Text variant="title">
              {formatBuildingLabel(unit.buildingLabel)}
            </Text>
          </View>
        </Row>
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
