import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ServiceStatus } from '../domain';
import type { ColorName } from './theme';

export const SERVICE_STATUS_APPEARANCE: Record<
  ServiceStatus,
  { icon: IoniconsIconName; color: ColorName }
> = {
  late: { icon: 'alarm', color: 'error' },
  idle: { icon: 'pause-circle', color: 'warning' },
  unassigned: { icon: 'person-remove', color: 'warning' },
  not_serviced: { icon: 'close-circle', color: 'error' },
  incomplete: { icon: 'alert-circle', color: 'warning' },
  active: { icon: 'walk', color: 'accent' },
  scheduled: { icon: 'time', color: 'noBin' },
  done: { icon: 'checkmark-circle', color: 'success' },
  cancelled: { icon: 'ban', color: 'textMuted' },
  no_service: { icon: 'moon', color: 'textMuted' },
};
