import type { FC, PropsWithChildren } from 'hono/jsx';
import { Icon } from './Icon.tsx';

interface EmptyStateProps {
  icon: string;
  title: string;
  description: string;
}

export const EmptyState: FC<PropsWithChildren<EmptyStateProps>> = ({
  icon,
  title,
  description,
  children,
}) => (
  <div class="empty-state">
    <span class="icon-circle">
      <Icon source={icon} />
    </span>
    <strong>{title}</strong>
    <p class="muted">{description}</p>
    {children}
  </div>
);
