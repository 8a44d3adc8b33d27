import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import type { ClockOut } from '../../../hooks/useClockOut';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { styles } from '../styles';

interface RouteFooterProps {
  /** Null makes Clock Out the main action. */
  nextUnit: RouteUnit | null;
  clockOut: ClockOut;
  onOpenCamera: (unitId: string) => void;
  onReport: () => void;
}

export function RouteFooter({
  nextUnit,
  clockOut,
  onOpenCamera,
  onReport,
}: RouteFooterProps): ReactElement {
  const { t } = useTranslation('routeRun');
  const clockOutProps = {
    icon: 'log-out-outline',
    accessibilityLabel: t('clockOut.action'),
    loading: clockOut.isSaving,
    onPress: clockOut.requestClockOut,
  } as const;
  return (
    <Row gap={10}>
      <Button
        stacked
        variant="secondary"
        icon="alert-circle-outline"
        label={t('report')}
        onPress={onReport}
        style={styles.footerSideButton}
      />
      {nextUnit ? (
        <>
          <Button
            size="large"
            icon="camera"
            label={t('photoNext', { number: nextUnit.number })}
            onPress={() => onOpenCamera(nextUnit.id)}
            style={styles.footerMainButton}
          />
          <Button
            {...clockOutProps}
            stacked
            variant="secondary"
            label={t('clockOut.shortAction')}
            style={styles.footerSideButton}
          />
        </>
      ) : (
        <Button
          {...clockOutProps}
          size="large"
          label={t('clockOut.action')}
          style={styles.footerMainButton}
        />
      )}
    </Row>
  );
}
