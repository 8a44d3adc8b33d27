import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getMapRegion } from '../../src/adapters/mapRegion';
import type { MapGeofence, MapViewProps } from '../../src/adapters/mapView';
import { createMapProjection, type MapProjection } from './mapProjection';

const MARKER_SIZE = 48;
const STREET_OFFSETS = [
  -70, -22, 10, 58, 84, 132, 170, 196, 248, 280, 322, 350, 398, 430, 478,
];
const STREETS_PATH = STREET_OFFSETS.map(
  offset => `M${offset} -100V500M-100 ${400 - offset}H500`,
).join('');

/** An invented street plan under correctly projected markers. It does not pan or zoom. */
export function DrawnMap({
  accessibilityLabel,
  markers = [],
  onMarkerPress,
  geofence,
  onPinMove,
  style,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 350, height: 250 });
  const projection = createMapProjection(
    getMapRegion({ markers, geofence }),
    size,
  );

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Streets />
      {geofence && <Geofence geofence={geofence} projection={projection} />}
      {onPinMove && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            onPinMove(
              projection.toCoordinates({ left: locationX, top: locationY }),
            )
          }
        />
      )}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          style={[styles.marker, projection.toPoint(marker)]}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <Pin color={marker.color} />
        </Pressable>
      ))}
    </View>
  );
}

function Streets() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G transform="rotate(17 200 200)" fill="none">
        <Path
          d="M84 78h86v74H84zM280 268h70v74h-70zM10 230h48v38H10z"
          fill="#14291F"
        />
        <Path d={STREETS_PATH} stroke="#212B37" strokeWidth={2.5} />
        <Path
          d="M-90 350C40 270 120 390 230 345S380 190 500 215"
          stroke="#0D2236"
          strokeWidth={22}
        />
        <Path
          d="M170 -100V500M322 -100V500M-100 152H500"
          stroke="#303D4D"
          strokeWidth={5}
        />
        <Path
          d="M-80 20C120 60 230 10 262 130S240 380 300 500"
          stroke="#414B58"
          strokeWidth={6}
        />
      </G>
    </Svg>
  );
}

function Geofence({
  geofence,
  projection,
}: {
  geofence: MapGeofence;
  projection: MapProjection;
}) {
  const center = projection.toPoint(geofence.center);
  return (
    <>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle
          cx={center.left}
          cy={center.top}
          r={geofence.radiusM * projection.pixelsPerMeter}
          fill={geofence.color}
          fillOpacity={0.16}
          stroke={geofence.color}
          strokeWidth={2}
        />
      </Svg>
      <View style={[styles.marker, center]}>
        <Pin color={geofence.color} />
      </View>
    </>
  );
}

function Pin({ color }: { color: string }) {
  return (
    <Svg width={30} height={38} viewBox="0 0 30 38">
      <Path
        d="M15 37C7 27 1 22 1 15a14 14 0 0 1 28 0c0 7-6 12-14 22z"
        fill={color}
        stroke="#0B0F14"
        strokeWidth={2}
      />
      <Circle cx={15} cy={15} r={5} fill="#0B0F14" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: '#121821', overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
