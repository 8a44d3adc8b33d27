import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionTitle, Text } from '../../../components';
import { BarList } from '../../../components/charts/BarList';
import { useFormatters } from '../../../i18n';
import type { ComplianceSummary } from '../../../services/complianceQueries';

export function Violations({
  summary,
}: {
  summary: ComplianceSummary;
}): ReactElement {
  const { t } = useTranslation(['reports', 'issues']);
  const { formatNumber, formatServiceDate, formatUnitLocation } =
    useFormatters();
  const navigation = useNavigation();
  const bars = summary.violationsByCategory.map(
    ({ category, violationCount }) => ({
      key: category ?? 'none',
      label: category
        ? t(`issues:categories.${category}`)
        : t('compliance.noCategory'),
      value: violationCount,
      valueLabel: formatNumber(violationCount),
    }),
  );
  return (
    <>
      <SectionTitle
        title={t('compliance.violations')}
        detail={formatNumber(summary.violationCount)}
      />
      <Card>
        {bars.length > 0 ? (
          <BarList bars={bars} />
        ) : (
          <Text>{t('compliance.noViolations')}</Text>
        )}
        <Text variant="footnote" color="textMuted">
          {t('compliance.dismissedNote')}
        </Text>
      </Card>
      {summary.repeatUnits.length > 0 && (
        <>
          <SectionTitle title={t('compliance.repeatUnits')} />
          <Card dense>
            {summary.repeatUnits.map(unit => (
              <ListRow
                key={unit.unitId}
                title={formatUnitLocation(unit)}
                subtitle={t('compliance.repeatUnitDetail', {
                  violationCount: unit.violationCount,
                  date: formatServiceDate(unit.lastServiceDate, 'short'),
                })}
                onPress={() =>
                  navigation.navigate('UnitHistory', { unitId: unit.unitId })
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
