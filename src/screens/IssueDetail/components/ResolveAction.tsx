import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField, useToast } from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../domain';
import { useResolveIssue } from '../../../services/issueQueries';

export function ResolveAction({ issueId }: { issueId: string }): ReactElement {
  const { t } = useTranslation('issues');
  const { showToast, showErrorToast } = useToast();
  const mutation = useResolveIssue(issueId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [note, setNote] = useState('');

  // Success unmounts this component, and React Query then skips the callbacks of `mutate`.
  function resolveIssue(): void {
    mutation
      .mutateAsync({ note })
      .then(() => showToast(t('resolvedCount', { count: 1 })), showErrorToast);
  }

  return (
    <>
      <Button
        icon="checkmark-done"
        label={t('resolve')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('detail.resolveTitle')}
        subtitle={t('list.resolveAllMessage')}
        footer={
          <Button
            label={t('detail.confirmResolve')}
            loading={mutation.isPending}
            onPress={resolveIssue}
          />
        }
      >
        <TextField
          multiline
          label={t('fields.note')}
          hint={t('detail.resolveNoteHint')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </BottomSheet>
    </>
  );
}
