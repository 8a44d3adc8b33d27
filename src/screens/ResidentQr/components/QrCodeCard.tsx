import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Text } from '../../../components';
import type { ResidentSummary } from '../../../services/residentQueries';
import { styles } from '../styles';

const CODE_SIZE = 232;
/** Scanners need a white margin of four modules. */
const QUIET_ZONE_SIZE = 28;

export function QrCodeCard({
  summary: { propertyName, registrationUrl },
}: {
  summary: ResidentSummary;
}): ReactElement {
  const { t } = useTranslation('residents', { keyPrefix: 'code' });
  return (
    <Card style={styles.codeCard}>
      <View
        accessible
        role="img"
        aria-label={t('label', { propertyName })}
        style={styles.codeFrame}
      >
        <QRCode
          value={registrationUrl}
          size={CODE_SIZE}
          quietZone={QUIET_ZONE_SIZE}
        />
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('caption')}
      </Text>
    </Card>
  );
}
