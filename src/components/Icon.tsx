import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import type { ColorName } from '../constants/theme';
import { useTheme } from './ThemeProvider';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />
  );
}
