import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PickupProgressBar, Row, Text } from '../../../components';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import { countDoneUnits, type UnitCounts } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { styles } from '../styles';

interface RouteProgressProps {
  counts: UnitCounts;
  remainingMs: number | null;
}

export function RouteProgress({
  counts,
  remainingMs,
}: RouteProgressProps): ReactElement {
  const { t } = useTranslation('routeRun');
  const { formatNumber, formatDuration } = useFormatters();
  return (
    <View style={styles.progress}>
      <Row style={styles.progressLabels}>
        <Text variant="headline">
          {formatNumber(countDoneUnits(counts))}
          <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
            {t('progressTotal', { unitCount: counts.unitCount })}
          </Text>
        </Text>
        {remainingMs !== null && (
          <Text
            variant="caption"
            align="right"
            style={styles.timeLeft}
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
          >
            {t('timeLeft', {
              duration: formatDuration(
                Math.max(remainingMs, millisecondsInMinute),
              ),
            })}
          </Text>
        )}
      </Row>
      <PickupProgressBar counts={counts} />
    </View>
  );
}
