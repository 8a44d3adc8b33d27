import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import {
  Card,
  QueryBoundary,
  ScrollBody,
  Skeleton,
  useTheme,
} from '../../../components';
import { SERVICE_STATUS_APPEARANCE } from '../../../constants/serviceStatus';
import { radii } from '../../../constants/theme';
import {
  useDashboardMarkers,
  type DashboardFilter,
  type DashboardMarker,
} from '../../../services/dashboardQueries';
import { styles } from '../styles';
import { PropertyHeading } from './PropertyHeading';

function MarkerMap({ markers }: { markers: DashboardMarker[] }): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const theme = useTheme();
  const { MapView } = useDependencies().maps;
  const [selectedId, setSelectedId] = useState<string>();
  // The server sorts by urgency, so the first marker is the most urgent.
  const selected =
    markers.find(marker => marker.id === selectedId) ?? markers[0];
  return (
    <View style={styles.mapBody}>
      <View style={styles.mapFrame}>
        <MapView
          accessibilityLabel={t('mapLabel')}
          style={styles.fill}
          onMarkerPress={setSelectedId}
          markers={markers.map(({ id, name, lat, lng, status }) => ({
            id,
            lat,
            lng,
            color: theme.colors[SERVICE_STATUS_APPEARANCE[status].color],
            label: `${name}, ${t(`status.${status}`)}`,
          }))}
        />
      </View>
      {selected && (
        <Card
          dense
          onPress={() =>
            navigation.navigate('PropertyOverview', {
              propertyId: selected.id,
              date: selected.serviceDate,
            })
          }
        >
          <PropertyHeading property={selected} />
        </Card>
      )}
    </View>
  );
}

interface DashboardMapProps {
  filter: DashboardFilter;
  header: ReactNode;
}

export function DashboardMap({
  filter,
  header,
}: DashboardMapProps): ReactElement {
  const query = useDashboardMarkers(filter);
  return (
    <ScrollBody>
      {header}
      <QueryBoundary
        query={query}
        hideStaleNotice
        skeleton={<Skeleton height={320} radius={radii.card} />}
      >
        {({ items }) => <MarkerMap markers={items} />}
      </QueryBoundary>
    </ScrollBody>
  );
}
