import { Platform } from 'react-native';
import type { Maps } from '../mapView';
import { PlatformMapView } from './PlatformMapView';

// Apple Maps needs no key. Google Maps crashes the app when it mounts without one.
let isAvailable = Platform.OS === 'ios';

/** Call it before the first render of an Android build that has a Maps key. */
export function enableMaps(): void {
  isAvailable = true;
}

export const maps: Maps = {
  get isAvailable() {
    return isAvailable;
  },
  MapView: props => (isAvailable ? <PlatformMapView {...props} /> : null),
};
