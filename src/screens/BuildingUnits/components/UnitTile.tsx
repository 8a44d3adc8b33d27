import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { BuildingUnit } from '../../../services/unitSetupQueries';
import { styles } from '../styles';

interface UnitTileProps {
  unit: BuildingUnit;
  onPress: () => void;
}

export function UnitTile({ unit, onPress }: UnitTileProps): ReactElement {
  const { t } = useTranslation('units');
  const label = useFormatters().formatUnitLabel(unit.number);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={unit.active ? label : `${label}, ${t('unit.inactive')}`}
        onPress={onPress}
        style={[styles.tile, !unit.active && styles.inactiveTile]}
      >
        <Text
          variant="heading"
          align="center"
          color={unit.active ? 'text' : 'textMuted'}
        >
          {unit.number}
        </Text>
        {!unit.active && (
          <Text variant="footnote" color="textMuted">
            {t('unit.inactive')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
