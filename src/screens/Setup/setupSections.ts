import type { IconName } from '../../components';
import type { ColorName } from '../../constants/theme';
import type { setup } from '../../i18n/en/setup';

interface SetupSection {
  key: keyof typeof setup.sections;
  /** `route` is also the key of the row's text under `setup:rows`. */
  rows: { route: keyof typeof setup.rows; icon: IconName; color: ColorName }[];
}

export const SETUP_SECTIONS: SetupSection[] = [
  {
    key: 'operations',
    rows: [
      { route: 'Properties', icon: 'business', color: 'primary' },
      { route: 'Schedule', icon: 'calendar', color: 'skipped' },
      { route: 'People', icon: 'people', color: 'accent' },
    ],
  },
  {
    key: 'records',
    rows: [
      { route: 'Hours', icon: 'time', color: 'success' },
      { route: 'PhotoArchive', icon: 'images', color: 'accent' },
      { route: 'NightlyReports', icon: 'document-text', color: 'primary' },
    ],
  },
  {
    key: 'company',
    rows: [
      { route: 'CompanySettings', icon: 'briefcase', color: 'primary' },
      { route: 'Branding', icon: 'color-palette', color: 'skipped' },
      { route: 'PhotoRetention', icon: 'archive', color: 'accent' },
      { route: 'AccountSettings', icon: 'person', color: 'success' },
    ],
  },
];
