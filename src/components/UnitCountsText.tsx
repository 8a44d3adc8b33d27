import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDoneUnits, type UnitCounts } from '../domain';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00a0';

/** The counts behind a completion percentage: "8 collected · 1 no bin out · 1 not visited". */
export function UnitCountsText({
  counts,
}: {
  counts: UnitCounts;
}): ReactElement {
  const { t } = useTranslation('reports');
  const phrases = (
    [
      ['collected', counts.collectedCount],
      ['noBin', counts.noBinCount],
      ['skipped', counts.skippedCount],
      ['pending', counts.unitCount - countDoneUnits(counts)],
    ] as const
  )
    .filter(([status, count]) => status === 'collected' || count > 0)
    .map(([status, count]) =>
      t(`counts.${status}`, { count }).replaceAll(' ', NO_BREAK_SPACE),
    );
  return (
    <Text variant="caption" color="textMuted">
      {phrases.join(' · ')}
    </Text>
  );
}
