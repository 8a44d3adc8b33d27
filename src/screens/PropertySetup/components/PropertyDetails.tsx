import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailRow,
  IconLabel,
  Text,
  useTimeZoneName,
} from '../../../components';
import type { PropertySetup } from '../../../services/propertySetupQueries';

export function PropertyDetails({
  property,
}: {
  property: PropertySetup;
}): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const timeZoneName = useTimeZoneName(property.timezone);
  const managerNames = property.managers
    .map(manager => manager.displayName)
    .join(', ');
  return (
    <>
      <Card dense>
        <DetailRow
          icon="people-outline"
          label={t('form.managers')}
          value={managerNames || t('form.noManagers')}
          valueColor={managerNames ? 'text' : 'warning'}
        />
        <DetailRow
          icon="globe-outline"
          label={t('common:pickers.timeZone')}
          value={timeZoneName}
        />
        {property.region ? (
          <DetailRow
            icon="map-outline"
            label={t('setup.region')}
            value={property.region}
          />
        ) : null}
      </Card>
      {property.accessNotes ? (
        <Card>
          <IconLabel icon="key-outline" label={t('setup.accessNotes')} />
          <Text selectable>{property.accessNotes}</Text>
        </Card>
      ) : null}
    </>
  );
}
