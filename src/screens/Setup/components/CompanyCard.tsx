import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CompanyLogo,
  IconLabel,
  ListRow,
  Row,
  useTimeZoneName,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';

export function CompanyCard(): ReactElement {
  const { t } = useTranslation('setup');
  const { formatTimeOfDay } = useFormatters();
  const { company, displayName } = useCurrentUser();
  const timeZoneName = useTimeZoneName(company.timezone);
  return (
    <Card>
      <ListRow
        leading={<CompanyLogo size={60} companyName={company.name} />}
        titleVariant="subtitle"
        title={company.name}
        subtitle={t('signedInAs', { name: displayName })}
      />
      <Row wrap gap={spacing.lg}>
        <IconLabel icon="globe-outline" label={timeZoneName} />
        <IconLabel
          icon="document-text-outline"
          label={t('reportTime', {
            time: formatTimeOfDay(company.reportSendTime),
          })}
        />
      </Row>
    </Card>
  );
}
