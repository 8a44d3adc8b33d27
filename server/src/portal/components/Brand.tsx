import type { FC } from 'hono/jsx';
import { moon } from 'ionicons/icons';
import {
  DEFAULT_ACCENT_COLOR,
  DEFAULT_PRIMARY_COLOR,
} from '../../domain/branding.ts';
import type { Company } from '../../features/company/schemas.ts';
import { Icon } from './Icon.tsx';

export type Branding = Pick<
  Company,
  'name' | 'logoUrl' | 'primaryColor' | 'accentColor'
>;

/** For pages that belong to no company, such as sign-in. */
export const DEFAULT_BRANDING: Branding = {
  name: 'Nightround',
  logoUrl: null,
  primaryColor: DEFAULT_PRIMARY_COLOR,
  accentColor: DEFAULT_ACCENT_COLOR,
};

export const Brand: FC<{ company: Branding }> = ({ company }) => (
  <div class="brand">
    {company.logoUrl ? (
      <img class="brand-logo" src={company.logoUrl} alt="" />
    ) : (
      <span class="icon-circle">
        <Icon source={moon} />
      </span>
    )}
    {company.name}
  </div>
);
