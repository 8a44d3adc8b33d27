import type { FC } from 'hono/jsx';
import * as icons from 'ionicons/icons';
import { Icon } from '../components/Icon.tsx';
import { getPropertyPath, type Section } from '../paths.ts';
import type { BadgeCounts } from './badgeCounts.ts';

const MAX_BADGE_COUNT = 99;

interface NavigationItem {
  section: Section;
  icon: string;
  label: string;
  /** Replaces `label` in the tab bar of a narrow window. */
  shortLabel?: string;
}

const ITEMS: NavigationItem[] = [
  { section: 'overview', icon: icons.pulse, label: 'Overview' },
  { section: 'issues', icon: icons.alertCircleOutline, label: 'Issues' },
  {
    section: 'reports',
    icon: icons.documentTextOutline,
    label: 'Nightly reports',
    shortLabel: 'Reports',
  },
  {
    section: 'photos',
    icon: icons.imagesOutline,
    label: 'Photo archive',
    shortLabel: 'Photos',
  },
  {
    section: 'compliance',
    icon: icons.shieldCheckmarkOutline,
    label: 'Compliance',
  },
  { section: 'messages', icon: icons.chatbubblesOutline, label: 'Messages' },
];

interface NavigationProps {
  propertyId: string;
  currentSection?: Section;
  badgeCounts?: BadgeCounts;
}

const Badge: FC<{ count?: number }> = ({ count }) =>
  count ? (
    <span class="badge">
      {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      <span class="visually-hidden"> new</span>
    </span>
  ) : null;

export const Navigation: FC<NavigationProps> = ({
  propertyId,
  currentSection,
  badgeCounts,
}) => (
  <nav class="navigation" aria-label="Property">
    {ITEMS.map(({ section, icon, label, shortLabel = label }) => (
      <a
        href={getPropertyPath(propertyId, section)}
        aria-current={section === currentSection ? 'page' : undefined}
      >
        <Icon source={icon} />
        <span class="wide-only">{label}</span>
        <span class="narrow-only">{shortLabel}</span>
        <Badge count={badgeCounts?.[section]} />
      </a>
    ))}
  </nav>
);
