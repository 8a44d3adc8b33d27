import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import type { Coordinates } from '../location';
import { getMapRegion } from '../mapRegion';
import type { MapViewProps } from '../mapView';

const GEOFENCE_FILL_ALPHA_HEX = '29';

const convertToLatLng = ({ lat, lng }: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export function PlatformMapView({
  accessibilityLabel,
  markers = [],
  onMarkerPress,
  geofence,
  onPinMove,
  style,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const region = getMapRegion({ markers, geofence });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depending on the numbers keeps the user's pan and zoom when only marker colors change.
  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      });
    }
  }, [isMapReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function movePin({
    nativeEvent: { coordinate },
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void {
    onPinMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        initialRegion={region}
        userInterfaceStyle="dark"
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={movePin}
        onPoiClick={movePin}
        style={StyleSheet.absoluteFill}
      >
        {markers.map(marker => (
          <Marker
            key={marker.id}
            accessibilityLabel={marker.label}
            coordinate={convertToLatLng(marker)}
            pinColor={marker.color}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
        {geofence && (
          <>
            <Circle
              center={convertToLatLng(geofence.center)}
              radius={geofence.radiusM}
              fillColor={`${geofence.color}${GEOFENCE_FILL_ALPHA_HEX}`}
              strokeColor={geofence.color}
              strokeWidth={2}
            />
            <Marker
              coordinate={convertToLatLng(geofence.center)}
              pinColor={geofence.color}
              draggable={onPinMove !== undefined}
              onDragEnd={movePin}
            />
          </>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
