import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { useFormatters } from '../../../i18n';
import type { CaptureSequence } from './useCaptureSequence';

/** Separates this haptic from the one that confirmed the last result. */
const BUILDING_HAPTIC_DELAY_MS = 450;

/** Speaks each new unit to a screen reader, and signals a new building by haptics. */
export function useUnitAnnouncement({
  unit,
  isNewBuilding,
}: CaptureSequence): void {
  const { haptics } = useDependencies();
  const { formatUnitLabel, formatUnitLocation } = useFormatters();
  const announcement =
    unit &&
    (isNewBuilding ? formatUnitLocation(unit) : formatUnitLabel(unit.number));

  useEffect(() => {
    if (announcement !== null) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    if (!isNewBuilding) {
      return undefined;
    }
    const timer = setTimeout(
      () => haptics.playEffect('warning'),
      BUILDING_HAPTIC_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement, isNewBuilding, haptics]);
}
