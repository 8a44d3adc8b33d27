import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { useFormatters } from '../../../i18n';
import type { MessageLink } from '../../../services/messageQueries';
import { styles } from '../styles';

interface MessageLinkRowProps {
  link: MessageLink;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function MessageLinkRow({
  link: { unit, pickup, pickupId },
  ...rowProps
}: MessageLinkRowProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { formatServiceDate, formatUnitLocation } = useFormatters();
  const appearance = pickup && PICKUP_STATUS_APPEARANCE[pickup.status];
  return (
    <ListRow
      icon={appearance?.icon ?? 'home'}
      iconColor={appearance?.color ?? 'accent'}
      title={formatUnitLocation(unit)}
      subtitle={
        pickup
          ? `${t(`common:pickupStatus.${pickup.status}`)} · ${formatServiceDate(pickup.serviceDate, 'short')}`
          : t(pickupId ? 'link.pickup' : 'link.unit')
      }
      style={styles.link}
      {...rowProps}
    />
  );
}
