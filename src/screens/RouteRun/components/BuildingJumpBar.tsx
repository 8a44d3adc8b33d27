import {
  memo,
  useCallback,
  useRef,
  useEffect,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceChip } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RouteBuilding } from '../../../sync/assignmentOverlay';
import { needsVisit } from '../../../utils/routeProgress';
import { styles } from '../styles';

/** Keeps part of the previous chip in view, to show that the bar scrolls. */
const ACTIVE_CHIP_INSET = 56;

interface BuildingChipProps {
  building: RouteBuilding;
  isActive: boolean;
  onSelect: (buildingId: string) => void;
  onReveal: (offsetX: number) => void;
}

function BuildingChipContent({
  building,
  isActive,
  onSelect,
  onReveal,
}: BuildingChipProps): ReactElement {
  const { t } = useTranslation('routeRun');
  const name = useFormatters().formatBuildingLabel(building.label);
  const [offsetX, setOffsetX] = useState(0);
  const remainingCount = building.units.filter(needsVisit).length;
  const isComplete = remainingCount === 0;

  useEffect(() => {
    if (isActive) {
      onReveal(offsetX);
    }
  }, [isActive, offsetX, onReveal]);

  return (
    <View onLayout={event => setOffsetX(event.nativeEvent.layout.x)}>
      <ChoiceChip
        label={isActive ? name : building.label}
        accessibilityLabel={
          isComplete
            ? t('building.complete', { name })
            : t('building.remaining', { name, count: remainingCount })
        }
        icon={isComplete ? 'checkmark' : undefined}
        color={isComplete ? 'success' : 'text'}
        selected={isActive}
        onPress={() => onSelect(building.id)}
      />
    </View>
  );
}

const BuildingChip = memo(BuildingChipContent);

interface BuildingJumpBarProps {
  buildings: RouteBuilding[];
  activeBuildingId: string | undefined;
  onSelect: (buildingId: string) => void;
}

export function BuildingJumpBar({
  buildings,
  activeBuildingId,
  onSelect,
}: BuildingJumpBarProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealChip = useCallback((offsetX: number) => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offsetX - ACTIVE_CHIP_INSET),
    });
  }, []);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.fill}
      contentContainerStyle={styles.jumpBar}
    >
      {buildings.map(building => (
        <BuildingChip
          key={building.id}
          building={building}
          isActive={building.id === activeBuildingId}
          onSelect={onSelect}
          onReveal={revealChip}
        />
      ))}
    </ScrollView>
  );
}
