import type { FC } from 'hono/jsx';
import { Icon } from './Icon.tsx';

export interface ChipProps {
  tone: 'success' | 'danger' | 'warning' | 'info' | 'skipped' | 'neutral';
  icon: string;
  label: string;
}

export const Chip: FC<ChipProps> = ({ tone, icon, label }) => (
  <span class={`chip tone-${tone}`}>
    <Icon source={icon} />
    {label}
  </span>
);
