import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, useTheme } from '../../../components';
import {
  colors,
  getTintColor,
  MAX_FONT_SCALE,
  spacing,
} from '../../../constants/theme';
import type { DashboardProperty } from '../../../services/dashboardQueries';
import { applyOpacity } from '../../../utils/color';
import { styles } from '../styles';

type Building = DashboardProperty['buildings'][number];

/** A row holds 10 labels of up to this many characters, or 3 longer ones. */
const MAX_SHORT_LABEL_LENGTH = 3;

function isComplete({ doneCount, unitCount }: Building): boolean {
  return doneCount === unitCount;
}

function BuildingCell({
  building,
}: {
  building: Building | undefined;
}): ReactElement {
  const theme = useTheme();
  if (!building) {
    return <View style={styles.buildingCell} />;
  }
  if (isComplete(building)) {
    return (
      <View
        style={[
          styles.buildingCell,
          { backgroundColor: getTintColor(colors.success) },
        ]}
      >
        <Icon name="checkmark" size={16} color="success" />
      </View>
    );
  }
  const { label, doneCount, unitCount } = building;
  return (
    <View
      style={[styles.buildingCell, { backgroundColor: colors.surfaceRaised }]}
    >
      <View
        style={[
          styles.buildingFill,
          {
            width: `${(100 * doneCount) / unitCount}%`,
            backgroundColor: applyOpacity(theme.colors.primary, 0.25),
          },
        ]}
      />
      <Text
        variant="footnote"
        color={doneCount > 0 ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={styles.buildingLabel}
      >
        {label}
      </Text>
    </View>
  );
}

/** Shows each building's progress as one cell, in rows of equal length. */
export function BuildingStrip({
  buildings,
}: {
  buildings: Building[];
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const hasShortLabels = buildings.every(
    ({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH,
  );
  const rowCount = Math.ceil(buildings.length / (hasShortLabels ? 10 : 3));
  const columnCount = Math.ceil(buildings.length / rowCount);
  return (
    <View
      role="img"
      aria-label={t('buildingsComplete', {
        doneCount: buildings.filter(isComplete).length,
        count: buildings.length,
      })}
      style={styles.buildingRows}
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={spacing.xs}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <BuildingCell
              key={columnIndex}
              building={buildings[rowIndex * columnCount + columnIndex]}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}
