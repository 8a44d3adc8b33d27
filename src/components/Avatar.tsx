import type { ReactElement } from 'react';

import type { ColorName } from '../constants/theme';
import { getInitials } from '../domain';
import { IconCircle } from './IconCircle';

interface AvatarProps {
  name: string;
  color?: ColorName;
  size?: number;
}

export function Avatar({
  name,
  color = 'accent',
  size = 44,
}: AvatarProps): ReactElement {
  return (
    <IconCircle
      variant="tinted"
      text={getInitials(name)}
      color={color}
      size={size}
    />
  );
}
