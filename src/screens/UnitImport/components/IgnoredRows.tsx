import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Card, ListRow, Row, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { ImportPreview } from '../../../services/unitImportQueries';
import { styles } from '../styles';

type IgnoredRow = ImportPreview['ignoredRows'][number];

/** Returns "3, 9, 14", or one such line per sheet when the rows are on several. */
function formatRowNumbers(
  rows: IgnoredRow[],
  hasSeveralSheets: boolean,
): string {
  const sheetNames = [...new Set(rows.map(row => row.sheetName))];
  return sheetNames
    .map(sheetName => {
      const rowNumbers = rows
        .filter(row => row.sheetName === sheetName)
        .map(row => row.rowNumber)
        .join(', ');
      return hasSeveralSheets ? `${rowNumbers} (${sheetName})` : rowNumbers;
    })
    .join('\n');
}

export function IgnoredRows({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement | null {
  const { t } = useTranslation('units');
  const { formatNumber } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { ignoredRows, ignoredRowCounts, ignoredSheetNames } = preview;
  const ignoredCount = ignoredRowCounts.reduce(
    (sum, { rowCount }) => sum + rowCount,
    0,
  );
  const unrecognizedCount = ignoredRowCounts.find(
    ({ reason }) => reason === 'unrecognized',
  )?.rowCount;
  const hasSeveralSheets =
    new Set(ignoredRows.map(row => row.sheetName)).size > 1;
  if (ignoredCount === 0 && ignoredSheetNames.length === 0) {
    return null;
  }

  return (
    <Card dense borderColor={unrecognizedCount ? 'warning' : undefined}>
      <ListRow
        icon={unrecognizedCount ? 'warning' : 'eye-off'}
        iconColor={unrecognizedCount ? 'warning' : 'noBin'}
        title={t('import.ignored.count', { count: ignoredCount })}
        subtitle={
          unrecognizedCount
            ? t('import.ignored.toCheck', { count: unrecognizedCount })
            : t('import.ignored.seeWhy')
        }
        subtitleColor={unrecognizedCount ? 'warning' : 'textMuted'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('import.ignored.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        {ignoredRowCounts.map(({ reason, rowCount }) => {
          const rows = ignoredRows.filter(row => row.reason === reason);
          const rowNumbers =
            formatRowNumbers(rows, hasSeveralSheets) +
            (rows.length < rowCount ? ' …' : '');
          return (
            <View key={reason} style={styles.reason}>
              <Row>
                <Text
                  variant="bodyStrong"
                  color={reason === 'unrecognized' ? 'warning' : 'text'}
                  style={styles.fill}
                >
                  {t(`import.ignored.reasons.${reason}`)}
                </Text>
                <Text variant="bodyStrong">{formatNumber(rowCount)}</Text>
              </Row>
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={reason === 'unrecognized' ? undefined : 3}
              >
                {t('import.ignored.rows', { count: rowCount, rowNumbers })}
              </Text>
            </View>
          );
        })}
        {ignoredSheetNames.length > 0 && (
          <View style={styles.reason}>
            <Text variant="bodyStrong">{t('import.ignored.sheets')}</Text>
            <Text variant="caption" color="textMuted">
              {ignoredSheetNames.join(', ')}
            </Text>
          </View>
        )}
      </BottomSheet>
    </Card>
  );
}
