import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../constants/theme';
import type { AnomalyCode } from '../domain';
import { Chip } from './Chip';
import { Row } from './layout/Row';

interface AnomalyChipsProps {
  anomalyCodes: readonly AnomalyCode[];
}

export function AnomalyChips({
  anomalyCodes,
}: AnomalyChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (anomalyCodes.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={spacing.sm}>
      {anomalyCodes.map(code => (
        <Chip
          key={code}
          icon="flag"
          color="warning"
          label={t(`anomalies.${code}`)}
        />
      ))}
    </Row>
  );
}
