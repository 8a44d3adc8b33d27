import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, ChoiceChip } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';

const MANAGER_LINKS = [
  {
    route: 'MessageThread',
    icon: 'chatbubbles-outline',
    labelKey: 'tabs.Messages',
  },
  {
    route: 'NightlyReports',
    icon: 'document-text-outline',
    labelKey: 'tabs.Reports',
  },
  {
    route: 'Compliance',
    icon: 'shield-checkmark-outline',
    labelKey: 'reports:compliance.title',
  },
] as const;
const ADMIN_LINKS = [
  ...MANAGER_LINKS,
  { route: 'PropertySetup', icon: 'grid-outline', labelKey: 'tabs.Setup' },
] as const;

/** Opens the property's other screens. */
export function PropertyLinks({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const { t } = useTranslation(['navigation', 'reports']);
  const navigation = useNavigation();
  const links = useCurrentUser().role === 'admin' ? ADMIN_LINKS : MANAGER_LINKS;
  return (
    <ChipRow>
      {links.map(({ route, icon, labelKey }) => (
        <ChoiceChip
          key={route}
          role="button"
          selected={false}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(route, { propertyId })}
        />
      ))}
    </ChipRow>
  );
}
