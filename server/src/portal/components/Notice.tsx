import type { FC, PropsWithChildren } from 'hono/jsx';
import {
  alertCircle,
  checkmarkCircle,
  informationCircle,
  warning,
} from 'ionicons/icons';
import { Icon } from './Icon.tsx';

const ICON_BY_TONE = {
  success: checkmarkCircle,
  info: informationCircle,
  warning,
  danger: alertCircle,
};

export const Notice: FC<
  PropsWithChildren<{ tone: keyof typeof ICON_BY_TONE }>
> = ({ tone, children }) => (
  <div
    class={`notice tone-${tone}`}
    role={tone === 'danger' ? 'alert' : 'status'}
  >
    <Icon source={ICON_BY_TONE[tone]} />
    <div>{children}</div>
  </div>
);
