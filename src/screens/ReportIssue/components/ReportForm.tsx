import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconLabel,
  Screen,
  SectionTitle,
  TextField,
  UnsavedChangesGuard,
  useToast,
} from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../domain';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { hasDraftContent, type IssueDraft } from '../../../services/issueDraft';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import { useDraftEditor } from '../hooks/useDraftEditor';
import {
  getInitialLocation,
  listProperties,
  type ReportParams,
} from '../reportLocations';
import { styles } from '../styles';
import { EarlierDraftSheet } from './EarlierDraftSheet';
import { PhotoField } from './PhotoField';
import { PropertyField } from './PropertyField';
import { SubjectFields } from './SubjectFields';
import { UnitField } from './UnitField';

interface ReportFormProps {
  assignments: CurrentAssignment[];
  storedDraft: IssueDraft | null;
  params: ReportParams;
}

export function ReportForm({
  assignments,
  storedDraft,
  params,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation('issues');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { draft, updateDraft, ...editor } = useDraftEditor(storedDraft, () =>
    getInitialLocation(assignments, params),
  );
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const { isSaving, runSave } = useSaveAction();
  const properties = listProperties(assignments);
  const [isPropertyEditable] = useState(
    !draft.property || (!params.propertyId && properties.length > 1),
  );
  const propertyError =
    hasFailedValidation && !draft.property
      ? t('report.propertyRequired')
      : undefined;
  const photoError =
    hasFailedValidation && draft.photos.length === 0
      ? t('report.photoRequired')
      : undefined;
  const firstError = propertyError ?? photoError;

  function sendReport(): void {
    const { property, photos } = draft;
    if (!property || photos.length === 0) {
      setHasFailedValidation(true);
      return;
    }
    void runSave(async () => {
      await editor.submitDraft(property);
      showToast(t(isOnline ? 'report.sending' : 'report.savedOffline'));
      navigation.goBack();
    });
  }

  return (
    <Screen
      title={t('report.title')}
      subtitle={draft.property?.name}
      onClose={navigation.goBack}
      footer={
        <>
          {/* On a small screen the field with the error can be scrolled out of view. */}
          {firstError ? <Banner tone="error" message={firstError} /> : null}
          {!isOnline && !firstError && (
            <IconLabel
              icon="cloud-offline-outline"
              iconColor="warning"
              label={t('report.offline')}
              style={styles.offlineNotice}
            />
          )}
          <Button
            icon="send"
            label={t('report.send')}
            loading={isSaving}
            onPress={sendReport}
          />
        </>
      }
    >
      {isPropertyEditable && (
        <PropertyField
          properties={properties}
          value={draft.property}
          onChange={property => updateDraft({ property, unit: null })}
          error={propertyError}
        />
      )}
      <SubjectFields value={draft} onChange={updateDraft} />
      <PhotoField
        draft={draft}
        onCapture={editor.addPhoto}
        onRemove={editor.removePhoto}
        error={photoError}
      />
      <SectionTitle title={t('report.details')} />
      <UnitField
        assignments={assignments}
        propertyId={draft.property?.id}
        value={draft.unit}
        onChange={unit => updateDraft({ unit })}
      />
      <TextField
        hideLabel
        multiline
        label={t('fields.note')}
        placeholder={t('report.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={note => updateDraft({ note })}
      />
      <EarlierDraftSheet
        draft={draft}
        params={params}
        onDiscard={editor.discardDraft}
      />
      <UnsavedChangesGuard
        enabled={hasDraftContent(draft) && !isSaving}
        onDiscard={editor.discardDraft}
      />
    </Screen>
  );
}
