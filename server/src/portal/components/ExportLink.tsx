import type { FC } from 'hono/jsx';
import { downloadOutline } from 'ionicons/icons';
import { Icon } from './Icon.tsx';

export const ExportLink: FC<{ url: string }> = ({ url }) => (
  <a class="button" href={url}>
    <Icon source={downloadOutline} />
    Export CSV
  </a>
);
