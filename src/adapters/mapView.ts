import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from './location';

export interface MapMarker extends Coordinates {
  id: string;
  color: string;
  /** The marker's screen-reader label. */
  label: string;
}

export interface MapGeofence {
  center: Coordinates;
  radiusM: number;
  /** A six-digit hex color. */
  color: string;
}

/** The viewport fits the geofence, or else the markers, and refits when their extent changes. */
export interface MapViewProps {
  accessibilityLabel: string;
  markers?: readonly MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  /** Drawn as a pin inside a circle. */
  geofence?: MapGeofence;
  /** When set, tapping the map or dragging the pin reports a new geofence center. */
  onPinMove?: (center: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Maps {
  /** False on an Android build without a Maps key, where `MapView` renders nothing. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
