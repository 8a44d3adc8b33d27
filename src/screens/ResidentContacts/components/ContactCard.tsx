import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, IconButton, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { ResidentContact } from '../../../services/residentQueries';
import { styles } from '../styles';

interface ContactCardProps {
  contact: ResidentContact;
  onRemove: () => void;
}

export function ContactCard({
  contact,
  onRemove,
}: ContactCardProps): ReactElement {
  const { t } = useTranslation('residents', { keyPrefix: 'contacts' });
  const { formatDate, formatTime, formatUnitLabel } = useFormatters();
  const { timezone } = useCurrentUser().company;
  const { consentAt, formattedPhone: phone } = contact;
  return (
    <Card style={styles.contactCard}>
      <View accessible style={styles.contactText}>
        <Row wrap gap={spacing.sm}>
          <Text variant="heading" style={styles.unitLabel}>
            {formatUnitLabel(contact.unitNumber)}
          </Text>
          {contact.optedOut && (
            <Chip
              color="warning"
              icon="notifications-off"
              label={t('optedOut')}
            />
          )}
        </Row>
        <Text color={contact.optedOut ? 'textMuted' : 'text'}>
          {contact.language === 'es' ? `${phone} · ${t('spanish')}` : phone}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('signedUpAt', {
            date: formatDate(consentAt, timezone, 'withYear'),
            time: formatTime(consentAt, timezone),
          })}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        color="textMuted"
        accessibilityLabel={t('remove', { phone })}
        onPress={onRemove}
      />
    </Card>
  );
}
