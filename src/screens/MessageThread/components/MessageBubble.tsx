import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useTheme } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { MessageLink } from '../../../services/messageQueries';
import { applyOpacity } from '../../../utils/color';
import { styles } from '../styles';
import type { ThreadEntry } from '../threadEntries';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageLinkRow } from './MessageLinkRow';
import { MessagePhotos } from './MessagePhotos';

interface MessageBubbleProps {
  entry: ThreadEntry;
  timezone: string;
  onPhotoPress: (photoIndex: number) => void;
  onDiscard: () => void;
}

export function MessageBubble({
  entry,
  timezone,
  onPhotoPress,
  onDiscard,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors, selectedBackground } = useTheme();
  const navigation = useNavigation();
  const canOpenArchive = useCurrentUser().role !== 'porter';
  const { sender, body, photos, link, syncState } = entry;
  const ownColors = {
    backgroundColor: selectedBackground,
    borderColor: applyOpacity(
      syncState === 'failed' ? colors.error : colors.primary,
      0.45,
    ),
  };

  function openLink({ pickupId, unit }: MessageLink): void {
    if (pickupId) {
      navigation.navigate('PickupDetail', { pickupId });
    } else {
      navigation.navigate('UnitHistory', { unitId: unit.id });
    }
  }

  return (
    <View
      style={[
        styles.bubble,
        sender ? styles.receivedBubble : [styles.ownBubble, ownColors],
        (link !== null || photos.length > 0) && styles.wideBubble,
      ]}
    >
      {sender && (
        <Text variant="captionStrong" color="accent">
          {sender.name}
          <Text
            variant="footnote"
            color="textMuted"
          >{` · ${t(`roles.${sender.role}`)}`}</Text>
        </Text>
      )}
      {photos.length > 0 && (
        <MessagePhotos photos={photos} onPress={onPhotoPress} />
      )}
      {body !== '' && <Text selectable>{body}</Text>}
      {link && (
        <MessageLinkRow
          link={link}
          onPress={canOpenArchive ? () => openLink(link) : undefined}
        />
      )}
      <DeliveryStatus entry={entry} timezone={timezone} onDiscard={onDiscard} />
    </View>
  );
}
