import type { IconName } from '../components/Icon';
import type { Role } from '../domain';
import type { ColorName } from './theme';

export const ROLE_APPEARANCE: Record<
  Role,
  { icon: IconName; color: ColorName }
> = {
  porter: { icon: 'walk', color: 'accent' },
  admin: { icon: 'shield-checkmark', color: 'primary' },
  manager: { icon: 'business', color: 'skipped' },
};
