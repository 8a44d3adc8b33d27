import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, Row, TextField } from '../../../components';
import { CameraModal } from '../../../components/camera/CameraModal';
import { PhotoAttachments } from '../../../components/photos/PhotoAttachments';
import { sizes, spacing } from '../../../constants/theme';
import { MAX_ATTACHED_PHOTO_COUNT, MAX_MESSAGE_LENGTH } from '../../../domain';
import { useEditedDraft } from '../../../hooks/useEditedDraft';
import { useQueueActions } from '../../../hooks/useQueueActions';
import { useSaveAction } from '../../../hooks/useSaveAction';
import {
  getMessageDraftType,
  hasMessageContent,
  type MessageDraft,
} from '../../../services/messageDraft';
import type {
  MessageLink,
  ThreadProperty,
} from '../../../services/messageQueries';
import { INPUT_HEIGHT, styles } from '../styles';
import { DraftLinkRow } from './DraftLinkRow';

const EMPTY_DRAFT: MessageDraft = { body: '', photos: [] };
const COUNTER_MIN_LENGTH = 0.9 * MAX_MESSAGE_LENGTH;

interface ComposerProps {
  property: ThreadProperty;
  storedDraft: MessageDraft | null;
  linkQuery: UseQueryResult<MessageLink | null>;
  onRemoveLink: () => void;
  onSent: () => void;
}

export function Composer({
  property,
  storedDraft,
  linkQuery,
  onRemoveLink,
  onSent,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const { fontScale } = useWindowDimensions();
  const { sendMessage } = useQueueActions();
  const { isSaving, runSave } = useSaveAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { draft, updateDraft, addPhoto, removePhoto } = useEditedDraft(
    getMessageDraftType(property.id),
    () => storedDraft ?? EMPTY_DRAFT,
  );
  const link = linkQuery.data;
  const isComplete =
    link === null ? hasMessageContent(draft) : link !== undefined;

  async function sendDraft(): Promise<void> {
    await sendMessage({
      ...draft,
      property,
      unit: link?.unit ?? null,
      refPickupId: link?.pickupId ?? null,
    });
    updateDraft(EMPTY_DRAFT);
    onSent();
  }

  return (
    <>
      {link !== null && (
        <DraftLinkRow
          link={link}
          isLoading={linkQuery.isFetching}
          onRemove={onRemoveLink}
        />
      )}
      {draft.photos.length > 0 && (
        <PhotoAttachments
          photos={draft.photos}
          columnCount={MAX_ATTACHED_PHOTO_COUNT}
          onRemove={removePhoto}
        />
      )}
      <Row gap={spacing.sm} style={styles.composerRow}>
        <IconButton
          icon="camera-outline"
          size={sizes.porterTarget}
          accessibilityLabel={t('composer.addPhoto')}
          disabled={draft.photos.length >= MAX_ATTACHED_PHOTO_COUNT}
          onPress={() => setIsCameraOpen(true)}
        />
        <View style={styles.fill}>
          <TextField
            multiline
            hideLabel
            label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft.body}
            maxLength={MAX_MESSAGE_LENGTH}
            showCounter={draft.body.length >= COUNTER_MIN_LENGTH}
            onChangeText={body => updateDraft({ body })}
            style={[
              styles.input,
              draft.body === '' && { maxHeight: INPUT_HEIGHT * fontScale },
            ]}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          size={sizes.porterTarget}
          accessibilityLabel={t('composer.send')}
          disabled={!isComplete || isSaving}
          onPress={() => runSave(sendDraft)}
        />
      </Row>
      <CameraModal
        visible={isCameraOpen}
        title={property.name}
        onCapture={addPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    </>
  );
}
