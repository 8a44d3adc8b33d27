import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components';
import { ServiceStaffing } from '../../../components/schedule/ServiceStaffing';
import { useFormatters } from '../../../i18n';
import type { ScheduledService } from '../../../services/scheduleQueries';
import { styles } from '../styles';

export function NextServiceLink({
  service,
}: {
  service: ScheduledService;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatServiceDate } = useFormatters();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ScheduledService', {
          scheduledServiceId: service.id,
        })
      }
    >
      <Row>
        <View style={styles.nextService}>
          <Text variant="bodyStrong">
            {t('routes.next', {
              date: formatServiceDate(service.serviceDate, 'medium'),
            })}
          </Text>
          <ServiceStaffing service={service} />
        </View>
        <Icon name="chevron-forward" size={20} color="textMuted" />
      </Row>
    </Touchable>
  );
}
