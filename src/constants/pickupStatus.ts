import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { PickupStatus } from '../domain';
import type { ColorName } from './theme';

interface PickupStatusAppearance {
  /** Filled glyph, for chips. */
  icon: IoniconsIconName;
  /** Outline glyph, for buttons and for tiles without a photo. */
  outlineIcon: IoniconsIconName;
  color: ColorName;
  /** Key in the `common` namespace. */
  labelKey: `pickupStatus.${PickupStatus}`;
}

export const PICKUP_STATUS_APPEARANCE: Record<
  PickupStatus,
  PickupStatusAppearance
> = {
  pending: {
    icon: 'ellipse-outline',
    outlineIcon: 'camera-outline',
    color: 'textMuted',
    labelKey: 'pickupStatus.pending',
  },
  collected: {
    icon: 'checkmark-circle',
    outlineIcon: 'checkmark-circle-outline',
    color: 'success',
    labelKey: 'pickupStatus.collected',
  },
  no_bin: {
    icon: 'remove-circle',
    outlineIcon: 'remove-circle-outline',
    color: 'noBin',
    labelKey: 'pickupStatus.no_bin',
  },
  skipped: {
    icon: 'play-skip-forward',
    outlineIcon: 'play-skip-forward-outline',
    color: 'skipped',
    labelKey: 'pickupStatus.skipped',
  },
};
