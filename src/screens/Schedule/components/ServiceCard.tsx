import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ListRow, Text, useTheme } from '../../../components';
import { ServiceStaffing } from '../../../components/schedule/ServiceStaffing';
import { getWeekday } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { ScheduledService } from '../../../services/scheduleQueries';
import { getDayOfMonth } from '../getDayOfMonth';
import { styles } from '../styles';

export function ServiceCard({
  service,
}: {
  service: ScheduledService;
}): ReactElement {
  const navigation = useNavigation();
  const { selectedBackground } = useTheme();
  const { formatInstantWindow, formatWeekday } = useFormatters();
  const { property, route, serviceDate, windowStartAt, windowEndAt } = service;
  const windowText = formatInstantWindow(
    windowStartAt,
    windowEndAt,
    property.timezone,
  );
  return (
    <Card
      borderColor={service.status === 'unassigned' ? 'warning' : undefined}
      onPress={() =>
        navigation.navigate('ScheduledService', {
          scheduledServiceId: service.id,
        })
      }
      style={styles.serviceCard}
    >
      <ListRow
        titleVariant="heading"
        title={property.name}
        subtitle={`${windowText} · ${route.name}`}
        leading={
          <View
            style={[styles.dateTile, { backgroundColor: selectedBackground }]}
          >
            <Text variant="footnote" color="primary">
              {formatWeekday(getWeekday(serviceDate))}
            </Text>
            <Text variant="heading" color="primary">
              {getDayOfMonth(serviceDate)}
            </Text>
          </View>
        }
      />
      <ServiceStaffing service={service} />
    </Card>
  );
}
