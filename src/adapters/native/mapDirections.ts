import { Linking, Platform } from 'react-native';
import { buildDirectionsUrl, type MapDirections } from '../mapDirections';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const mapDirections: MapDirections = {
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(platform, destination)),
};
