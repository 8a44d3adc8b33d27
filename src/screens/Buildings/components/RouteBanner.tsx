import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import type { PropertySetup } from '../../../services/propertySetupQueries';
import { findSetupGap } from '../../../utils/setupGap';

/** Warns of active buildings that no route covers. */
export function RouteBanner({
  property,
}: {
  property: PropertySetup;
}): ReactElement | null {
  const { t } = useTranslation('properties');
  const navigation = useNavigation();
  const gap = findSetupGap(property);
  if (gap === null || gap === 'noUnits') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t(`gaps.${gap}.title`, { count: property.unroutedBuildingCount })}
      message={t(`gaps.${gap}.message`)}
      action={{
        label: t('gaps.openRoutes'),
        onPress: () =>
          navigation.navigate('Routes', { propertyId: property.id }),
      }}
    />
  );
}
