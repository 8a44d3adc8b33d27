import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  Divider,
  OutcomeRow,
  Row,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { ReturnVisit } from '../../../services/returnVisitQueries';

const STATUS_APPEARANCE = {
  open: { icon: 'return-up-back', color: 'warning' },
  completed: { icon: 'checkmark-circle', color: 'success' },
} as const;

interface ReturnVisitCardProps {
  visit: ReturnVisit;
  onWithdraw: () => void;
}

export function ReturnVisitCard({
  visit,
  onWithdraw,
}: ReturnVisitCardProps): ReactElement {
  const { t } = useTranslation('archive');
  const { formatDateTime, formatShortName } = useFormatters();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { status, pickup, timezone } = visit;
  const canWithdraw =
    status === 'open' &&
    (user.role === 'admin' || user.id === visit.requesterId);
  return (
    <Card>
      <Row>
        <Chip
          {...STATUS_APPEARANCE[status]}
          label={t(`returnVisit.status.${status}`)}
        />
      </Row>
      <Text>{visit.note}</Text>
      <Text variant="caption" color="textMuted">
        {t('returnVisit.requestedBy', {
          name: visit.requesterName,
          time: formatDateTime(visit.requestedAt, timezone),
        })}
      </Text>
      {pickup && (
        <>
          <Divider />
          <OutcomeRow
            title={formatDateTime(pickup.capturedAt, timezone)}
            outcome={pickup.status}
            description={formatShortName(pickup.porterName)}
            photo={pickup.photo}
            onPress={() =>
              navigation.navigate('PickupDetail', { pickupId: pickup.id })
            }
          />
        </>
      )}
      {canWithdraw && (
        <Button
          variant="secondary"
          size="small"
          label={t('returnVisit.withdraw.action')}
          onPress={onWithdraw}
        />
      )}
    </Card>
  );
}
