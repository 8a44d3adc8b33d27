import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getTintColor, radii, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from '../Icon';
import { useTheme } from '../ThemeProvider';
import { Touchable } from '../Touchable';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  /** Without a URI the tile shows `icon` on a tint of `color`. */
  uri: string | null | undefined;
  accessibilityLabel: string;
  /** The width; the height follows from `aspectRatio`. */
  size?: DimensionValue;
  aspectRatio?: number;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
  /** Called when the photo fails to load, for example because its signed URL has expired. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({
  uri,
  accessibilityLabel,
  size = '100%',
  aspectRatio = 1,
  icon = 'image-outline',
  color = 'textMuted',
  onPress,
  onError,
  style,
}: PhotoThumbnailProps): ReactElement {
  const backgroundColor = getTintColor(useTheme().colors[color]);
  const tileStyle = [
    styles.tile,
    { width: size, aspectRatio, backgroundColor },
    style,
  ];
  const content = uri ? (
    <PhotoImage
      uri={uri}
      accessibilityLabel={accessibilityLabel}
      resizeMode="cover"
      onError={onError}
    />
  ) : (
    <Icon name={icon} size={24} color={color} />
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={tileStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={tileStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
});
