import { PICKUP_STATUS_APPEARANCE } from './pickupStatus';
import { SERVICE_STATUS_APPEARANCE } from './serviceStatus';

/** Each `labelKey` resolves with the namespaces `['common', 'dashboard']`. */
export const UNIT_OUTCOME_APPEARANCE = {
  ...PICKUP_STATUS_APPEARANCE,
  pending: {
    ...PICKUP_STATUS_APPEARANCE.pending,
    outlineIcon: 'ellipse-outline',
  },
  not_serviced: {
    ...SERVICE_STATUS_APPEARANCE.not_serviced,
    outlineIcon: 'close-circle-outline',
    labelKey: 'dashboard:status.not_serviced',
  },
  cancelled: {
    ...SERVICE_STATUS_APPEARANCE.cancelled,
    outlineIcon: 'ban-outline',
    labelKey: 'dashboard:status.cancelled',
  },
} as const;
